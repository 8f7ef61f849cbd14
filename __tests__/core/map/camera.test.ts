import fc from 'fast-check';
import { metresBetween } from '../../../src/core/geo';
import {
  fitted,
  inView,
  MOST_SCALE,
  panned,
  scaleBarMetres,
  STREET_SCALE,
  zoomed,
} from '../../../src/core/map/camera';
import { directionBetween } from '../../../src/core/map/direction';
import { projectionAt } from '../../../src/core/map/projection';
import { toCamera, toRegion } from '../../../src/core/map/region';
import { gapBetween, grown, holds } from '../../../src/core/plane';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const point = fc.record({ x: between(-2000, 2000), y: between(-2000, 2000) });
const camera = fc.record({ x: between(-900, 900), y: between(-900, 900), scale: between(0.2, 4) });
const origin = fc.record({ lat: between(-65, 65), lng: between(-180, 180) });
const FRAME = { left: -170, top: -250, right: 110, bottom: 300 };
const LIMITS = { area: { left: -1e5, top: -1e5, right: 1e5, bottom: 1e5 }, leastScale: 0.2 };

test('the projection keeps metres and can be undone, in any town and across the date line', () => {
  fc.assert(
    fc.property(origin, point, (town, at) => {
      const projection = projectionAt(town);
      const place = projection.toPlace(at);
      expect(gapBetween(projection.toPoint(place), at)).toBeLessThan(0.001);
      expect(Math.abs(metresBetween(town, place) - Math.hypot(at.x, at.y))).toBeLessThan(2);
    }),
  );
});

test('a fitted view holds every point, and one point is shown at street level', () => {
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points => {
      const view = fitted(points, FRAME);
      expect(points.every(at => holds(grown(FRAME, 0.001), inView(at, view)))).toBe(true);
    }),
  );
  expect(fitted([{ x: 5, y: 5 }], FRAME).scale).toBe(STREET_SCALE);
});

test('zooming keeps the point under the fingers in place, within the limits', () => {
  fc.assert(
    fc.property(camera, point, between(0.01, 100), (before, at, factor) => {
      const focal = inView(at, before);
      const after = zoomed(before, factor, focal, LIMITS);
      expect(gapBetween(inView(at, after), focal)).toBeLessThan(0.001);
      expect(after.scale).toBeGreaterThanOrEqual(LIMITS.leastScale);
      expect(after.scale).toBeLessThanOrEqual(MOST_SCALE);
    }),
  );
});

test('panning stops at the edge, and a view beyond it can come back without a jump', () => {
  const limits = { ...LIMITS, area: FRAME };
  expect(panned({ x: 0, y: 0, scale: 2 }, { x: -900, y: 20 }, limits)).toMatchObject({
    x: 110,
    y: -10,
  });
  expect(panned({ x: 500, y: 0, scale: 1 }, { x: -10, y: 0 }, limits).x).toBe(500);
  expect(panned({ x: 500, y: 0, scale: 1 }, { x: 10, y: 0 }, limits).x).toBe(490);
});

test("a view survives the trip through the device map's region", () => {
  const size = { width: 390, height: 700 };
  fc.assert(
    fc.property(origin, camera, (town, view) => {
      const projection = projectionAt(town);
      const back = toCamera(toRegion(view, size, projection), size, projection);
      expect(gapBetween(back, view)).toBeLessThan(0.01);
      expect(back.scale / view.scale).toBeCloseTo(1, 2);
    }),
  );
});

test('the scale bar shows a round distance', () => {
  expect([0.1, 0.25, 0.5, 1.2, 4].map(scale => scaleBarMetres(scale, 56))).toEqual([
    500, 200, 100, 20, 10,
  ]);
});

test.each([
  [0, -100, 'n'],
  [-10, -100, 'n'],
  [100, -100, 'ne'],
  [100, 0, 'e'],
  [100, 100, 'se'],
  [0, 100, 's'],
  [-100, 100, 'sw'],
  [-100, 0, 'w'],
  [-100, -100, 'nw'],
])('%i m east and %i m south is "%s"', (x, y, expected) => {
  const here = { lat: 51, lng: 12 };
  expect(directionBetween(here, projectionAt(here).toPlace({ x, y })).point).toBe(expected);
});
