import { toRadians } from '../geo';
import type { MagneticField } from '../model/content';
import { turnedRight } from './attitude';
import { expectedField } from './fieldCheck';
import { GyroCompass } from './gyroCompass';
import { PlainCompass } from './plainCompass';
import type { CompassReading, Step } from './step';
import { cross, length, scale, type Vector } from './vector';

export type { CompassReading };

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

export interface BearingFilter {
  update(sample: SensorSample): CompassReading;
}

/** Over a longer silence the phone may have turned anywhere. */
const GAP_S = 0.5;
/** For so long the last rate stands in for a missing one. */
const GYRO_DROPOUT_S = 0.15;

// Beyond the range of any phone's sensors.
const MOST_ACCELERATION = 300;
const MOST_ROTATION_RATE = 70;
const MOST_FIELD = 10_000;

const NO_READING: CompassReading = {
  attitude: { east: [1, 0, 0], north: [0, 0, -1], up: [0, 1, 0] },
  trusted: false,
};

/** NaN fails each comparison; a zero vector, or a field along gravity, gives no north. */
const isUsable = ({ t, acceleration, field }: SensorSample): boolean =>
  Number.isFinite(t) &&
  length(acceleration) < MOST_ACCELERATION &&
  length(field) < MOST_FIELD &&
  length(cross(acceleration, field)) > 0.001;

/** Turns sensor samples into the phone's attitude, given the field to expect in this city. */
export function createBearingFilter(field: MagneticField): BearingFilter {
  const expected = expectedField(field.dipDeg);
  const declination = toRadians(field.declinationDeg);
  let reading = NO_READING;
  let lastT = -Infinity;
  let skippedT = -Infinity;
  let lastRate: { t: number; value: Vector } | undefined;
  let compass: GyroCompass | PlainCompass | undefined;

  function estimate(step: Step, rate: Vector | undefined): CompassReading {
    const first = { ...step, dt: 0 };
    if (rate) {
      if (compass instanceof GyroCompass && !compass.isLost) return compass.update(step, rate);
      compass = new GyroCompass(expected, first, rate);
      return compass.update(first, rate);
    }
    if (compass instanceof PlainCompass) return compass.update(step);
    compass = new PlainCompass(expected, first);
    return compass.update(first);
  }

  return {
    update(sample) {
      if (!isUsable(sample)) return { ...reading, trusted: false };
      const { t, acceleration, rotationRate } = sample;
      const dt = t - lastT;
      // One old sample is a resent one; two that follow each other are a clock that was set back.
      const isNewClock = dt < -GAP_S && t > skippedT && t - skippedT <= GAP_S;
      const isSkipped = dt <= 0 && !isNewClock;
      skippedT = isSkipped ? t : -Infinity;
      if (isSkipped) return reading;
      lastT = t;
      if (Math.abs(dt) > GAP_S) compass = lastRate = undefined;

      if (rotationRate && length(rotationRate) < MOST_ROTATION_RATE) {
        lastRate = { t, value: rotationRate };
      } else if (lastRate && t - lastRate.t > GYRO_DROPOUT_S) {
        lastRate = undefined;
      }

      const step = { dt, acceleration, field: scale(sample.field, 1 / field.strengthMicroTesla) };
      const { attitude, trusted } = estimate(step, lastRate?.value);
      reading = { attitude: turnedRight(attitude, declination), trusted };
      return reading;
    },
  };
}
