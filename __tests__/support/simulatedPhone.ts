import { toDevice } from '../../src/core/bearing/attitude';
import type { SensorSample } from '../../src/core/bearing/filter';
import { add, scale, ZERO, type Vector } from '../../src/core/bearing/vector';
import type { MagneticField } from '../../src/core/model/content';
import { attitudeAt, earthField, turnRate } from './pose';

export const CITY: MagneticField = { declinationDeg: 5, strengthMicroTesla: 49.6, dipDeg: 67 };

/** Functions take seconds. World vectors are east, north and up. */
export interface Scene {
  seconds: number;
  hertz?: number;
  city?: MagneticField;
  /** The camera's, in degrees. */
  bearing?: (t: number) => number;
  pitch?: (t: number) => number;
  roll?: (t: number) => number;
  /** m/s², in the world, without gravity. */
  acceleration?: (t: number) => Vector;
  /** µT, in the world. */
  strayField?: (t: number) => Vector;
  /** µT, in the device. */
  fieldOffset?: Vector;
  gyroBias?: Vector;
  hasGyro?: (t: number) => boolean;
}

/** The noisy samples of a phone in a scene, each with the camera's true bearing and pitch. */
export function simulatePhone(scene: Scene): (SensorSample & { bearing: number; pitch: number })[] {
  const { seconds, hertz = 50, city = CITY, fieldOffset = ZERO } = scene;
  const { bearing = () => 90, pitch = () => 0, roll = () => 0, hasGyro = () => true } = scene;
  const { acceleration = () => ZERO, strayField = () => ZERO } = scene;
  const { gyroBias = [0.003, -0.004, 0.002] } = scene;

  let seed = 1989;
  const random = () => (seed = (seed * 16807) % 2147483647) / 2147483647 - 0.5;
  const noisy = (vector: Vector, spread: number) =>
    add(vector, scale([random(), random(), random()], spread * Math.sqrt(12)));

  const earth = earthField(city);
  const poseAt = (t: number) => attitudeAt({ bearing: bearing(t), pitch: pitch(t), roll: roll(t) });
  const rateAt = (t: number) => turnRate(poseAt(t - 0.001), poseAt(t + 0.001), 0.002);

  return Array.from({ length: seconds * hertz }, (_, index) => {
    const t = index / hertz;
    const pose = poseAt(t);
    return {
      t,
      acceleration: noisy(toDevice(pose, add([0, 0, 9.81], acceleration(t))), 0.05),
      rotationRate: hasGyro(t) ? noisy(add(rateAt(t), gyroBias), 0.003) : undefined,
      field: noisy(add(toDevice(pose, add(earth, strayField(t))), fieldOffset), 0.5),
      bearing: bearing(t),
      pitch: pitch(t),
    };
  });
}
