import fc from 'fast-check';
import { PIN_GAP, spreadPins } from '../../../src/core/map/spread';
import { boxAround, boxAt, centreOf, gapBetween, grown, holds } from '../../../src/core/plane';

const within = (most: number) => fc.integer({ min: 0, max: most });
const spotsWithin = (width: number, height: number, maxLength: number) =>
  fc.array(fc.record({ x: within(width), y: within(height) }), {
    minLength: 1,
    maxLength,
    size: 'max',
  });
const smallestGap = points =>
  Math.min(...points.flatMap((a, index) => points.slice(index + 1).map(b => gapBetween(a, b))));
const SMALL_PHONE = { width: 210, height: 210 };

test('no two pins are closer than a finger, however crowded and however small the room', () => {
  const crowd = fc.oneof(spotsWithin(0, 0, 30), spotsWithin(40, 0, 30), spotsWithin(400, 400, 40));
  const room = fc.record({ width: within(500), height: within(500) });
  fc.assert(
    fc.property(crowd, room, (spots, size) => {
      const pins = spreadPins(spots, size);
      expect(pins).toHaveLength(spots.length);
      expect(smallestGap(pins)).toBeGreaterThanOrEqual(PIN_GAP);
    }),
    { numRuns: 40 },
  );
});

test('25 pins stay in the room that a small phone has for them', () => {
  fc.assert(
    fc.property(spotsWithin(210, 210, 25), spots => {
      const room = grown(boxAt(centreOf(boxAround(spots)), SMALL_PHONE), 0.001);
      expect(spreadPins(spots, SMALL_PHONE).filter(pin => !holds(room, pin))).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('a pin with room stays on its spot, and a close pair parts evenly', () => {
  const [alone, west, east] = spreadPins(
    [300, 0, 20].map(x => ({ x, y: 0 })),
    { width: 800, height: 800 },
  );
  expect(alone).toEqual({ x: 300, y: 0 });
  expect([west.x, east.x]).toEqual([-12.5, 32.5]);
});

test('no two pins would be nearer their spots by trading places', () => {
  fc.assert(
    fc.property(spotsWithin(120, 120, 15), spots => {
      const pins = spreadPins(spots, SMALL_PHONE);
      const strain = (spot: number, pin: number) => gapBetween(spots[spot], pins[pin]) ** 2;
      const gains = spots.flatMap((_, a) =>
        spots.map((__, b) => strain(a, a) + strain(b, b) - strain(a, b) - strain(b, a)),
      );
      expect(Math.max(...gains)).toBeLessThan(1.001);
    }),
    { numRuns: 30 },
  );
});
