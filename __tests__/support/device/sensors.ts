import { Platform } from 'react-native';
import { cross } from '../../../src/core/bearing/vector';
import { attitudeAt } from '../pose';

const G = 9.80665;
const STEP_MS = 20;
const radians = degrees => (degrees * Math.PI) / 180;
const degreesOf = angle => (angle * 180) / Math.PI;

const defaults = () => ({
  hasGyroscope: true,
  hasMagnetometer: true,
  pose: { bearing: 0, pitch: 0, roll: 0 },
  /** µT added to the Earth's field, as east, north and up. */
  disturbance: [0, 0, 0],
  seconds: 5000,
  starts: 0,
  intervals: {} as Record<string, number>,
  listeners: { Magnetometer: new Set(), DeviceMotion: new Set(), Accelerometer: new Set() },
});

/** The motion sensors, with each platform's own signs and axes. They need Jest's fake timers. */
export const sensors = {
  ...defaults(),
  areOn: () => Object.values(sensors.listeners).some(listeners => listeners.size > 0),
  /** Moves evenly to a pose in this field, and lets the time pass. */
  move(field, target, durationMs: number) {
    const from = sensors.pose;
    const to = { ...from, ...target };
    for (let ms = STEP_MS; ms <= durationMs; ms += STEP_MS) {
      const between = key => from[key] + ((to[key] - from[key]) * ms) / durationMs;
      sample(field, {
        bearing: between('bearing'),
        pitch: between('pitch'),
        roll: between('roll'),
      });
      jest.advanceTimersByTime(STEP_MS);
    }
  },
};

function sample({ declinationDeg, dipDeg, strengthMicroTesla }, pose) {
  const before = attitudeAt(sensors.pose);
  const now = attitudeAt(pose);
  sensors.pose = pose;
  const timestamp = (sensors.seconds += STEP_MS / 1000);
  const part = ([x, y, z], factor = 1) => ({
    x: x * factor,
    y: y * factor,
    z: z * factor,
    timestamp,
  });
  const emit = (name, event) => sensors.listeners[name].forEach(listener => listener(event));
  const onIos = Platform.OS === 'ios';

  const level = strengthMicroTesla * Math.cos(radians(dipDeg));
  const [east, north, up] = [
    level * Math.sin(radians(declinationDeg)),
    level * Math.cos(radians(declinationDeg)),
    -strengthMicroTesla * Math.sin(radians(dipDeg)),
  ].map((value, axis) => value + sensors.disturbance[axis]);
  const field = [0, 1, 2].map(
    axis => east * now.east[axis] + north * now.north[axis] + up * now.up[axis],
  );
  if (sensors.hasMagnetometer || onIos)
    emit('Magnetometer', part(field, sensors.hasMagnetometer ? 1 : 0));

  // Seen from the device, the world turns the other way.
  const turns = ['east', 'north', 'up'].map(axis => cross(now[axis], before[axis]));
  const [x, y, z] = [0, 1, 2].map(axis =>
    degreesOf(turns.reduce((sum, turn) => sum + turn[axis], 0) / 2 / (STEP_MS / 1000)),
  );
  const motion = {
    acceleration: part([0, 0, 0]),
    accelerationIncludingGravity: part(now.up, -G),
    rotationRate: onIos
      ? { alpha: z, beta: y, gamma: x, timestamp }
      : { alpha: x, beta: y, gamma: z, timestamp },
    orientation: 0,
  };
  emit('Accelerometer', part(now.up, onIos ? -1 : 1));
  if (!sensors.hasGyroscope) return;
  emit('DeviceMotion', motion);
  // Android resends its last samples.
  if (!onIos) emit('DeviceMotion', motion);
}

const mockSensor = name => ({
  isAvailableAsync: async () => name !== 'DeviceMotion' || sensors.hasGyroscope,
  setUpdateInterval: ms => (sensors.intervals[name] = ms),
  addListener(listener) {
    if (name === 'Magnetometer') sensors.starts++;
    // Android's first event comes before any sensor has reported.
    if (name === 'DeviceMotion' && Platform.OS === 'android') listener({ orientation: 0 });
    sensors.listeners[name].add(listener);
    return { remove: () => sensors.listeners[name].delete(listener) };
  },
});

// It has no permission calls: asking would show the fitness prompt.
jest.mock('expo-sensors', () => ({
  Magnetometer: mockSensor('Magnetometer'),
  DeviceMotion: mockSensor('DeviceMotion'),
  Accelerometer: mockSensor('Accelerometer'),
}));

beforeEach(() => {
  Object.assign(sensors, defaults());
});
