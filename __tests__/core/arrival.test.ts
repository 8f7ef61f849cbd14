import fc from 'fast-check';
import { isGoodFix, nextArrivalTime } from '../../src/core/arrival';
import { EARTH_RADIUS_M, toDegrees } from '../../src/core/geo';

const target = { lat: 51.34, lng: 12.38 };
const NOW = 100_000;
const fixAt = (metres, more = {}) => ({
  lat: target.lat + toDegrees(metres / EARTH_RADIUS_M),
  lng: target.lng,
  accuracyM: 10,
  takenAtMs: NOW,
  ...more,
});

test.each([
  [{ accuracyM: 65 }, true],
  [{ accuracyM: 100 }, true],
  [{ accuracyM: null }, true],
  [{ accuracyM: 101 }, false],
  [{ accuracyM: 1500 }, false],
  [{ accuracyM: -1 }, false],
  [{ accuracyM: NaN }, false],
  [{ takenAtMs: NOW - 10_000 }, true],
  [{ takenAtMs: NOW - 10_001 }, false],
])('a fix with %p is good: %s', (more, isGood) => {
  expect(isGoodFix(fixAt(0, more), NOW)).toBe(isGood);
});

test('one good fix within 30 m is due 5 s later, and one beyond is not', () => {
  expect(nextArrivalTime(undefined, fixAt(29.9), target, NOW)).toBe(NOW + 5000);
  expect(nextArrivalTime(undefined, fixAt(30.1), target, NOW)).toBeUndefined();
});

test('more fixes inside do not put the arrival off', () => {
  expect(nextArrivalTime(NOW + 1000, fixAt(5), target, NOW)).toBe(NOW + 1000);
});

test('leaving after 4 s cancels it', () => {
  expect(nextArrivalTime(NOW + 1000, fixAt(40), target, NOW)).toBeUndefined();
});

test('a vague or stale fix neither starts nor cancels an arrival, wherever it lies', () => {
  const fault = fc.constantFrom({ accuracyM: 1500 }, { takenAtMs: NOW - 60_000 });
  fc.assert(
    fc.property(fc.nat(100), fault, fc.constantFrom(undefined, NOW + 1), (metres, more, due) => {
      expect(nextArrivalTime(due, fixAt(metres, more), target, NOW)).toBe(due);
    }),
  );
});
