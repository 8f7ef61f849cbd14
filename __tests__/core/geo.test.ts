import fc from 'fast-check';
import { metresBetween, turnBetween } from '../../src/core/geo';

const place = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a degree of latitude is 111.2 km, and one of longitude half of that at 60° north', () => {
  expect(metresBetween({ lat: 51, lng: 12 }, { lat: 52, lng: 12 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 60, lng: 12 }, { lat: 60, lng: 13 })).toBeCloseTo(55_597, 0);
});

test('a detour is never shorter', () => {
  fc.assert(
    fc.property(place, place, place, (from, via, to) => {
      const detour = metresBetween(from, via) + metresBetween(via, to);
      expect(metresBetween(from, to)).toBeLessThanOrEqual(detour + 1);
    }),
  );
});

test('a turn goes the short way, across north too', () => {
  expect([turnBetween(350, 25), turnBetween(10, 335), turnBetween(0, 0)]).toEqual([35, -35, 0]);
  const bearing = fc.integer({ min: -720, max: 720 });
  fc.assert(
    fc.property(bearing, bearing, (from, to) => {
      const turn = turnBetween(from, to);
      expect(Math.abs(turn)).toBeLessThanOrEqual(180);
      expect(Math.abs((from + turn - to) % 360)).toBe(0);
    }),
  );
});
