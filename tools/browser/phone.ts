import type { Page } from '@playwright/test';
import { toRadians } from '../../src/core/geo';

export const SENSOR_PERMISSIONS = ['accelerometer', 'gyroscope', 'magnetometer'];

export interface Pose {
  /** Of the rear camera, from magnetic north. */
  bearingDeg: number;
  pitchDeg?: number;
}

/** Gives the page an orientation sensor, and returns the way to hold the upright phone. */
export async function holdPhone(page: Page): Promise<(pose: Pose) => Promise<void>> {
  const type = 'absolute-orientation';
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });

  return async ({ bearingDeg, pitchDeg = 0 }) => {
    // Raise the phone about its x axis, then turn it about the vertical.
    const raise = toRadians(90 + pitchDeg) / 2;
    const turn = toRadians(-bearingDeg) / 2;
    const quaternion = {
      x: Math.cos(turn) * Math.sin(raise),
      y: Math.sin(turn) * Math.sin(raise),
      z: Math.sin(turn) * Math.cos(raise),
      w: Math.cos(turn) * Math.cos(raise),
    };
    await session.send('Emulation.setSensorOverrideReadings', { type, reading: { quaternion } });
  };
}
