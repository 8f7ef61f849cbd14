import type { Attitude } from '../../src/core/bearing/attitude';
import { add, cross, scale, type Vector } from '../../src/core/bearing/vector';
import { toRadians } from '../../src/core/geo';
import type { MagneticField } from '../../src/core/model/content';

/**
 * The world's axes as a device sees them, with its rear camera on this bearing and pitch, and its
 * top edge rolled to the left by `roll`.
 */
export function attitudeAt({ bearing = 0, pitch = 0, roll = 0 }) {
  const [b, p, r] = [bearing, pitch, roll].map(toRadians);
  const ahead = [Math.sin(b) * Math.cos(p), Math.cos(b) * Math.cos(p), Math.sin(p)];
  const right = [Math.cos(b), -Math.sin(b), 0];
  const above = [-Math.sin(b) * Math.sin(p), -Math.cos(b) * Math.sin(p), Math.cos(p)];
  const [east, north, up] = [0, 1, 2].map(axis => [
    right[axis] * Math.cos(r) + above[axis] * Math.sin(r),
    above[axis] * Math.cos(r) - right[axis] * Math.sin(r),
    -ahead[axis],
  ]);
  return { east, north, up };
}

/** The Earth's field in µT, as east, north and up. */
export function earthField({ declinationDeg, dipDeg, strengthMicroTesla }: MagneticField): Vector {
  const [dip, declination] = [dipDeg, declinationDeg].map(toRadians);
  return scale(
    [Math.cos(dip) * Math.sin(declination), Math.cos(dip) * Math.cos(declination), -Math.sin(dip)],
    strengthMicroTesla,
  );
}

/** What a gyroscope reads during a small turn, in radians a second about the device's axes. */
export function turnRate(from: Attitude, to: Attitude, seconds: number): Vector {
  // Seen from the device, the world turns the other way.
  const turns = (['east', 'north', 'up'] as const).map(axis => cross(to[axis], from[axis]));
  return scale(turns.reduce(add), 0.5 / seconds);
}
