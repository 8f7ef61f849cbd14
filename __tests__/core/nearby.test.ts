import fc from 'fast-check';
import { metresBetween } from '../../src/core/geo';
import { nearbyStops, steadied } from '../../src/core/nearby';

const HERE = { lat: 51, lng: 12 };
const north = (metres: number) => ({ lat: 51 + metres / 111_195, lng: 12 });
const stopsAt = (distances: number[]) => distances.map(metres => ({ window: north(metres) }));
const listed = ({ stops }) => stops.map(stop => Math.round(metresBetween(HERE, stop.window)));

test('Nearby is the windows within 1 km by distance, even if that is only one', () => {
  expect(listed(nearbyStops(stopsAt([999, 1001, 20, -300]), HERE))).toEqual([20, 300, 999]);
  expect(listed(nearbyStops(stopsAt([5000, 999, 1001]), HERE))).toEqual([999]);
});

test('with none within 1 km it is the closest five', () => {
  const far = fc.array(fc.integer({ min: 1001, max: 600_000 }));
  fc.assert(
    fc.property(far, distances => {
      const nearby = nearbyStops(stopsAt(distances), HERE);
      const closest = stopsAt([...distances].sort((a, b) => a - b).slice(0, 5));
      expect(nearby).toEqual({ rule: 'closest', stops: closest });
    }),
  );
});

test('with no position it is all of them, in their order', () => {
  const stops = stopsAt([900, 5000, 20]);
  expect(nearbyStops(stops, undefined)).toEqual({ rule: 'all', stops });
});

test('a steadied position ignores jitter, and follows a real move or its loss', () => {
  expect(steadied(HERE, north(9), 10)).toBe(HERE);
  expect(steadied(HERE, north(11), 10)).toEqual(north(11));
  expect(steadied(undefined, HERE, 10)).toBe(HERE);
  expect(steadied(HERE, undefined, 10)).toBeUndefined();
});
