import type { Attitude } from './attitude';
import type { Vector } from './vector';

/** A sensor sample that has passed the filter's checks. */
export interface Step {
  /** Seconds since the sample before; 0 for an estimator's first. */
  dt: number;
  acceleration: Vector;
  /** As a share of the city's field strength. */
  field: Vector;
}

export interface CompassReading {
  attitude: Attitude;
  /** Whether the heading can be relied on. It says nothing of a camera that points too steeply. */
  trusted: boolean;
}

/** How much of the way to its input a low-pass filter goes in `dt`. */
export const easing = (dt: number, timeConstantS: number): number =>
  1 - Math.exp(-dt / timeConstantS);
