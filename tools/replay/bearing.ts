import { z } from 'zod';
import { cameraBearing } from '../../src/core/bearing/attitude';
import { createBearingFilter } from '../../src/core/bearing/filter';
import { hintFor } from '../../src/core/bearing/hint';
import type { MagneticField } from '../../src/core/model/content';
import { numberText, readTable } from './table';

const GYRO_COLUMNS = ['gx', 'gy', 'gz'] as const;

const sensorRow = z
  .object({
    t: numberText,
    ax: numberText,
    ay: numberText,
    az: numberText,
    gx: numberText.optional(),
    gy: numberText.optional(),
    gz: numberText.optional(),
    mx: numberText,
    my: numberText,
    mz: numberText,
  })
  .superRefine((row, context) => {
    const absent = GYRO_COLUMNS.filter(name => row[name] === undefined);
    if (absent.length % GYRO_COLUMNS.length !== 0) {
      const message = 'is missing: give all of gx, gy and gz, or none';
      context.addIssue({ code: 'custom', path: absent, message });
    }
  });

interface ReplayedBearing {
  t: number;
  bearingDeg: number;
  trusted: boolean;
}

/** Runs a recording's sensor columns, and no others, through the app's filter. */
export function replayBearings(file: string, field: MagneticField): ReplayedBearing[] {
  const filter = createBearingFilter(field);
  return readTable(file, sensorRow).map(({ t, ax, ay, az, gx, gy, gz, mx, my, mz }) => {
    const hasGyro = gx !== undefined && gy !== undefined && gz !== undefined;
    const reading = filter.update({
      t,
      acceleration: [ax, ay, az],
      rotationRate: hasGyro ? [gx, gy, gz] : undefined,
      field: [mx, my, mz],
    });
    const bearingDeg = cameraBearing(reading.attitude);
    // Trusted is what the hint would act on, so a camera that points too steeply is not.
    return { t, bearingDeg, trusted: hintFor(reading, bearingDeg).kind === 'facing' };
  });
}

export function bearingsAsCsv(bearings: ReplayedBearing[]): string {
  const lines = bearings.map(({ t, bearingDeg, trusted }) => {
    const rounded = Number(bearingDeg.toFixed(2)) % 360;
    return `${t},${rounded.toFixed(2)},${Number(trusted)}`;
  });
  return ['t,bearing,trusted', ...lines].join('\n');
}
