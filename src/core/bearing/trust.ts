import { closeness, weightOf, type FieldCheck } from './fieldCheck';
import { easing } from './step';
import { MAGNETIC, TRUST } from './tuning';

const MOST_DOUBT = 1;
const LEAST_RIVAL_S = 1;

/**
 * Judges the heading. The Kalman filter's variance cannot, because it takes a steady wrong field
 * for many independent readings, and then shuts out the right one when that comes.
 */
export class Trust {
  /** The error to be feared, in radians. It never falls below what a single reading leaves open. */
  private doubt: number | undefined;
  /** Seconds of field that agreed with the heading. */
  private support = 0;
  /** Seconds of clean field that did not, summed as a vector so that only a steady rival grows. */
  private rivalEast = 0;
  private rivalNorth = 0;

  get isTrusted(): boolean {
    return this.doubt !== undefined && this.doubt < TRUST.limit;
  }

  get hasLostToRival(): boolean {
    const rival = Math.hypot(this.rivalEast, this.rivalNorth);
    return rival > TRUST.rivalFactor * this.support + LEAST_RIVAL_S;
  }

  /**
   * `raw` keeps the magnetometer's offset, which may have been learnt from a wrong field too.
   * `turn` is how far this reading has moved the heading.
   */
  weigh(corrected: FieldCheck, raw: FieldCheck, turn: number, dt: number): void {
    const kept = 1 - easing(dt, TRUST.evidenceMemoryS);
    const agreement = closeness(corrected.angle, MAGNETIC.agreementSpread);
    const objection =
      closeness(raw.disturbance, TRUST.cleanDisturbance) *
      (1 - closeness(raw.angle, MAGNETIC.agreementSpread));
    this.support = this.support * kept + weightOf(corrected.disturbance) * agreement * dt;
    this.rivalEast = this.rivalEast * kept + objection * Math.sin(raw.angle) * dt;
    this.rivalNorth = this.rivalNorth * kept + objection * Math.cos(raw.angle) * dt;

    const open = Math.min(MOST_DOUBT, Math.hypot(corrected.disturbance, corrected.angle));
    const doubt = this.doubt ?? open + TRUST.startDoubt;
    const growth = (TRUST.drift + TRUST.contradiction * objection) * dt + Math.abs(turn);
    this.doubt =
      open < doubt
        ? doubt + (open - doubt) * easing(dt, TRUST.settlingS)
        : Math.min(open, doubt + growth);
  }
}
