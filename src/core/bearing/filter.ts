import { toRadians } from '../geo';
import type { MagneticField } from '../model/content';
import { turnedRight, type Attitude } from './attitude';
import { cross, length, mix, unit, type Vector } from './vector';

/** Vectors are in device coordinates, with Android's signs. */
export interface SensorSample {
  /** Seconds, from any origin. */
  t: number;
  /** m/s², gravity included: +9.81 on the axis that points up. */
  acceleration: Vector;
  /** rad/s, right-handed; absent on a device with no gyroscope. */
  rotationRate?: Vector;
  /** µT, calibrated. */
  field: Vector;
}

export interface CompassReading {
  attitude: Attitude;
  /** Whether the heading can be relied on. It says nothing about a camera that points too steeply. */
  trusted: boolean;
}

export interface BearingFilter {
  update(sample: SensorSample): CompassReading;
}

export function createBearingFilter(field: MagneticField): BearingFilter {
  let last: SensorSample | undefined;
  let reading: CompassReading = {
    attitude: { east: [1, 0, 0], north: [0, 0, -1], up: [0, 1, 0] },
    trusted: false,
  };
  return {
    update(sample) {
      if (!(length(cross(sample.field, sample.acceleration)) > 0)) return reading;
      if (last && !(sample.t > last.t)) return reading;
      const share = last ? 1 - Math.exp((last.t - sample.t) / 0.1) : 1;
      last = {
        t: sample.t,
        acceleration: mix((last ?? sample).acceleration, sample.acceleration, share),
        field: mix((last ?? sample).field, sample.field, share),
      };
      const up = unit(last.acceleration);
      const east = unit(cross(last.field, up));
      reading = {
        attitude: turnedRight(
          { east, north: cross(up, east), up },
          toRadians(field.declinationDeg),
        ),
        trusted: Math.abs(length(last.field) / field.strengthMicroTesla - 1) < 0.15,
      };
      return reading;
    },
  };
}
