import { toWorld, type Attitude } from './attitude';
import { closeness, weightOf, type ExpectedField, type FieldCheck } from './fieldCheck';
import { Kalman, type Terms } from './kalman';
import { MAGNETIC, MOTION } from './tuning';
import type { Vector } from './vector';

type Triple = readonly [number, number, number];

/** The attitude's error, as a rotation about east, north and up. */
const ERROR = [0, 1, 2] as const;
const HEADING = ERROR[2];
const GYRO_BIAS = [3, 4, 5] as const;
const GYRO_SCALE = 6;
/** East and north. */
const VELOCITY = [7, 8] as const;
/** What the phone's own calibration has left in the magnetometer. */
const OFFSET = [9, 10, 11] as const;
/** By how much the field here differs from the city's, to the north and upwards. */
const LOCAL_FIELD = [12, 13] as const;
const [LOCAL_NORTH, LOCAL_UP] = LOCAL_FIELD;
const STATE_COUNT = 14;

const AXES = [0, 1, 2] as const;
const UNKNOWN_HEADING = 2;

/** What the sensors added up to since the last correction. Vectors are east, north and up. */
export interface Motion {
  dt: number;
  rotation: Vector;
  velocityChange: Vector;
  /** The summed squares of how far each sample's rotation differed from the one before. */
  roughness: number;
}

/** What is wrong with the attitude and with the sensors: an error-state Kalman filter. */
export class ErrorModel {
  private readonly kalman = new Kalman(STATE_COUNT);

  constructor(private readonly expected: ExpectedField) {
    const { kalman } = this;
    for (const state of ERROR) kalman.forget(state, MOTION.startTiltSpread);
    for (const state of GYRO_BIAS) kalman.forget(state, MOTION.biasSpread);
    for (const state of VELOCITY) kalman.forget(state, MOTION.velocityNoise);
    kalman.forget(GYRO_SCALE, MOTION.scaleSpread);
    this.restartHeading(0);
  }

  get gyroBias(): Vector {
    return this.vector(GYRO_BIAS);
  }

  get gyroScale(): number {
    return 1 + this.kalman.value(GYRO_SCALE);
  }

  get fieldOffset(): Vector {
    return this.vector(OFFSET);
  }

  get hasLostTilt(): boolean {
    return Math.hypot(...VELOCITY.map(state => this.kalman.value(state))) > MOTION.lostVelocity;
  }

  /** Forgets what the magnetometer has taught, and takes north to be `angle` further east. */
  restartHeading(angle: number): void {
    const { kalman } = this;
    for (const state of OFFSET) kalman.forget(state, MAGNETIC.offsetSpread);
    for (const state of LOCAL_FIELD) kalman.forget(state, MAGNETIC.localSpread);
    kalman.forget(HEADING, UNKNOWN_HEADING);
    kalman.set(HEADING, angle);
  }

  /** Lets the errors grow over a stretch of motion, and corrects the tilt from it. */
  observeMotion({ east, north, up }: Attitude, motion: Motion): void {
    const { kalman } = this;
    const { dt, rotation, velocityChange, roughness } = motion;
    const worldAxes = [east, north, up] as const;
    const rotationNoise = MOTION.gyroNoise ** 2 * dt + MOTION.samplingError ** 2 * roughness;
    for (const i of AXES) {
      for (const j of AXES) kalman.couple(ERROR[i], GYRO_BIAS[j], -worldAxes[i][j] * dt);
      kalman.couple(ERROR[i], GYRO_SCALE, rotation[i]);
      kalman.addNoise(ERROR[i], rotationNoise);
    }
    for (const state of GYRO_BIAS) kalman.addNoise(state, MOTION.biasWalk ** 2 * dt);
    for (const state of OFFSET) kalman.addNoise(state, MAGNETIC.offsetWalk ** 2 * dt);
    for (const state of LOCAL_FIELD) kalman.addNoise(state, MAGNETIC.localWalk ** 2 * dt);

    // A wrong tilt leaks gravity into the velocity, which then runs away as no hand's does.
    kalman.couple(VELOCITY[0], ERROR[1], velocityChange[2]);
    kalman.couple(VELOCITY[1], ERROR[0], -velocityChange[2]);
    for (const i of [0, 1] as const) {
      kalman.set(VELOCITY[i], kalman.value(VELOCITY[i]) + velocityChange[i]);
      kalman.addNoise(VELOCITY[i], MOTION.accelerationNoise ** 2 * dt);
    }
    for (const state of VELOCITY) kalman.observe([[state, 1]], 0, MOTION.velocityNoise ** 2 / dt);
  }

  /** `field` has the offset taken off already, and stands for `dt` seconds of readings. */
  observeField(attitude: Attitude, field: FieldCheck, dt: number): void {
    const { kalman } = this;
    const { north, up } = this.expected;
    const offsetAlong = (axis: Vector): Terms => AXES.map(i => [OFFSET[i], axis[i]]);
    const eastward: Terms = [[HEADING, north], [ERROR[1], -up], ...offsetAlong(attitude.east)];
    const northward: Terms = [[LOCAL_NORTH, 1], [ERROR[0], up], ...offsetAlong(attitude.north)];
    const upward: Terms = [[LOCAL_UP, 1], [ERROR[0], -north], ...offsetAlong(attitude.up)];

    // The gate widens as the gyroscope's heading ages, so that the field gets back in.
    const unknown = Math.sqrt(kalman.variance(eastward)) / north;
    const gate = Math.hypot(MAGNETIC.agreementSpread, MAGNETIC.gateSpreads * unknown);
    const weight = weightOf(field.disturbance) * closeness(field.angle, gate);
    const variance = MAGNETIC.noise ** 2 / (weight * dt);
    const levelVariance = variance * MAGNETIC.levelNoiseFactor ** 2;

    const offset = toWorld(attitude, this.fieldOffset);
    kalman.observe(eastward, offset[0] + field.angle * north, variance);
    kalman.observe(northward, offset[1] + field.horizontal - north, levelVariance);
    kalman.observe(upward, offset[2] + field.up - up, levelVariance);
  }

  /** The rotation, about east, north and up, that the caller must now apply to its attitude. */
  takeCorrection(): Vector {
    const correction = this.vector(ERROR);
    for (const state of ERROR) this.kalman.set(state, 0);
    return correction;
  }

  private vector([x, y, z]: Triple): Vector {
    return [this.kalman.value(x), this.kalman.value(y), this.kalman.value(z)];
  }
}
