import { toDegrees, toRadians } from '../geo';
import { add, cross, dot, rotate, scale, subtract, unit, type Vector } from './vector';

/**
 * The world's axes in device coordinates: x to the right, y to the top edge, z out of the screen.
 * The rear camera looks along -z. `north` is true north, except inside the filter, which works
 * from magnetic north and adds the declination last.
 */
export interface Attitude {
  east: Vector;
  north: Vector;
  up: Vector;
}

/** Where the rear camera points, in degrees clockwise from true north, from 0 to below 360. */
export function cameraBearing({ east, north }: Attitude): number {
  return (toDegrees(Math.atan2(-east[2], -north[2])) + 360) % 360;
}

/** Degrees by which the rear camera points above the horizon. */
export function cameraPitch({ east, north, up }: Attitude): number {
  return toDegrees(Math.atan2(-up[2], Math.hypot(east[2], north[2])));
}

/** A device vector as east, north and up. */
export function toWorld({ east, north, up }: Attitude, vector: Vector): Vector {
  return [dot(east, vector), dot(north, vector), dot(up, vector)];
}

export function toDevice({ east, north, up }: Attitude, vector: Vector): Vector {
  return add(add(scale(east, vector[0]), scale(north, vector[1])), scale(up, vector[2]));
}

/** From any vector that points up and any other that leans north of it. */
export function attitudeFrom(upward: Vector, northward: Vector): Attitude {
  const up = unit(upward);
  const east = unit(cross(northward, up));
  return { east, north: cross(up, east), up };
}

/** After the device has turned by `rotation`, in radians about its own axes. */
export function rotated({ north, up }: Attitude, rotation: Vector): Attitude {
  const back = scale(rotation, -1);
  return attitudeFrom(rotate(up, back), rotate(north, back));
}

/** The same tilt, with every bearing greater by `radians`. */
export function turnedRight({ east, north, up }: Attitude, radians: number): Attitude {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return {
    east: add(scale(east, cos), scale(north, sin)),
    north: subtract(scale(north, cos), scale(east, sin)),
    up,
  };
}

/** From a browser's absolute orientation: W3C Z-X'-Y'' angles, whose north is magnetic. */
export function attitudeFromEuler(
  alphaDeg: number,
  betaDeg: number,
  gammaDeg: number,
  declinationDeg: number,
): Attitude {
  const cosBeta = Math.cos(toRadians(betaDeg));
  const sinBeta = Math.sin(toRadians(betaDeg));
  const cosGamma = Math.cos(toRadians(gammaDeg));
  const sinGamma = Math.sin(toRadians(gammaDeg));
  const tilted: Attitude = {
    east: [cosGamma, 0, sinGamma],
    north: [sinBeta * sinGamma, cosBeta, -sinBeta * cosGamma],
    up: [-cosBeta * sinGamma, sinBeta, cosBeta * cosGamma],
  };
  // Alpha counts anticlockwise.
  return turnedRight(tilted, toRadians(declinationDeg - alphaDeg));
}
