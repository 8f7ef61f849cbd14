// Angles are in radians and times in seconds. Magnetic values are shares of the city's field
// strength. A spread is a standard deviation; a noise or a walk is one over a second, so that no
// value depends on the sample rate.

export const MOTION = {
  startTiltSpread: 0.2,
  gyroNoise: 0.003,
  /** The share of a change of rate between two samples that is integrated wrongly. */
  samplingError: 0.05,
  biasSpread: 0.007,
  biasWalk: 0.0001,
  scaleSpread: 0.015,
  accelerationNoise: 0.1,
  /** How far a hand's velocity, in m/s, strays from its mean. This is what levels the tilt. */
  velocityNoise: 0.3,
  /** Nobody gains this many m/s at once: the tilt is lost. */
  lostVelocity: 4,
};

export const MAGNETIC = {
  /** Buildings weaken the field without turning it, so a weak field passes more easily. */
  weakest: 0.8,
  strongest: 1.05,
  noise: 0.03,
  /** North and up say less than east does, since they vary more from place to place. */
  levelNoiseFactor: 2,
  offsetSpread: 0.1,
  offsetWalk: 0.004,
  /** Wide, so that the offset is learnt from turning and never from the city's expected field. */
  localSpread: 0.5,
  localWalk: 0.01,
  /** The disturbance at which a reading counts half. */
  halfWeightDisturbance: 0.2,
  /** How far a good reading's north strays from the gyroscope's. */
  agreementSpread: 0.2,
  /** The gate widens by this many spreads of what the filter does not know. */
  gateSpreads: 2,
  disturbanceMemoryS: 0.5,
};

export const TRUST = {
  /** About 14°, well inside the 20° at which a hint becomes wrong. */
  limit: 0.25,
  /** Wider without a gyroscope, where each step's jolt shows as a wrong dip. */
  plainLimit: 0.3,
  startDoubt: 0.1,
  settlingS: 2,
  /** Doubt a second while the gyroscope alone carries the heading. */
  drift: 0.003,
  /** Doubt a second while a clean field contradicts the heading. */
  contradiction: 0.1,
  cleanDisturbance: 0.07,
  evidenceMemoryS: 30,
  /** A rival north wins with this many times the present one's evidence, and a second more. */
  rivalFactor: 2,
};

export const SMOOTHING = {
  correctionS: 0.2,
  /** Without a gyroscope. */
  gravityS: 0.15,
  fieldS: 0.1,
};
