import fc from 'fast-check';
import {
  attitudeFromEuler,
  cameraBearing,
  cameraPitch,
  rotated,
  toDevice,
  toWorld,
} from '../../../src/core/bearing/attitude';
import { cross, length, subtract } from '../../../src/core/bearing/vector';
import { toRadians, turnBetween } from '../../../src/core/geo';

const angle = fc.double({ min: -360, max: 360, noNaN: true });

test.each([
  ['upright, north', 0, 90, 0, 0, 0],
  ['upright, east', 270, 90, 0, 90, 0],
  ['upright, west, looking up', 90, 110, 0, 270, 20],
  ['top edge left, east', 0, 0, -90, 90, 0],
  ['top edge right, west', 0, 0, 90, 270, 0],
  ['nearly flat, south', 180, 10, 0, 180, -80],
])('browser angles: %s', (_pose, alpha, beta, gamma, bearing, pitch) => {
  const attitude = attitudeFromEuler(alpha, beta, gamma, 0);
  expect(turnBetween(bearing, cameraBearing(attitude))).toBeCloseTo(0);
  expect(cameraPitch(attitude)).toBeCloseTo(pitch);
});

test('the declination is added, across north too', () => {
  expect(cameraBearing(attitudeFromEuler(2, 90, 0, 5))).toBeCloseTo(3);
  expect(cameraBearing(attitudeFromEuler(0, 90, 0, -3))).toBeCloseTo(357);
});

test('browser angles are turns about z, then x, then y', () => {
  fc.assert(
    fc.property(angle, angle, angle, (alpha, beta, gamma) => {
      let turned = rotated(attitudeFromEuler(0, 0, 0, 0), [0, 0, toRadians(alpha)]);
      turned = rotated(rotated(turned, [toRadians(beta), 0, 0]), [0, toRadians(gamma), 0]);
      const { east, north, up } = attitudeFromEuler(alpha, beta, gamma, 0);
      expect(length(subtract(north, turned.north))).toBeCloseTo(0, 9);
      expect(length(subtract(up, turned.up))).toBeCloseTo(0, 9);
      expect(length(subtract(east, cross(north, up)))).toBeCloseTo(0, 9);
    }),
  );
});

test('a vector comes back from the world unchanged, and a bearing stays below 360', () => {
  fc.assert(
    fc.property(angle, angle, angle, angle, (alpha, beta, gamma, declination) => {
      const attitude = attitudeFromEuler(alpha, beta, gamma, declination);
      const back = toDevice(attitude, toWorld(attitude, [1, -2, 3]));
      expect(length(subtract(back, [1, -2, 3]))).toBeCloseTo(0, 9);
      expect(cameraBearing(attitude)).toBeGreaterThanOrEqual(0);
      expect(cameraBearing(attitude)).toBeLessThan(360);
    }),
  );
});
