import fc from 'fast-check';
import { createHintSteadier, HINT_TICK_MS, hintFor } from '../../../src/core/bearing/hint';
import { attitudeAt } from '../../support/pose';

const reading = (pose, trusted = true) => ({ attitude: attitudeAt(pose), trusted });

test.each([
  [125, 90, { kind: 'left', degrees: 35 }],
  [350, 25, { kind: 'right', degrees: 35 }],
  [10, 335, { kind: 'left', degrees: 35 }],
  [110, 90, { kind: 'facing' }],
  [70, 90, { kind: 'facing' }],
  [111, 90, { kind: 'left', degrees: 21 }],
])('facing %d° with a photograph at %d° gives %j', (bearing, photo, hint) => {
  expect(hintFor(reading({ bearing }), photo)).toEqual(hint);
});

test('there is no number without a compass, trust or a level camera', () => {
  const kinds = [
    undefined,
    reading({}, false),
    reading({ pitch: -61 }),
    reading({ pitch: 61 }),
  ].map(r => hintFor(r, 90));
  expect(kinds).toEqual([
    { kind: 'none' },
    { kind: 'checking' },
    { kind: 'raise' },
    { kind: 'lower' },
  ]);
});

test('following the hint ends facing the photograph, however the phone is held', () => {
  const angle = fc.integer({ min: 0, max: 359 });
  fc.assert(
    fc.property(
      angle,
      angle,
      angle,
      fc.integer({ min: -59, max: 59 }),
      (bearing, photo, roll, pitch) => {
        const { kind, degrees = 0 } = hintFor(reading({ bearing, roll, pitch }), photo);
        const turned = bearing + (kind === 'left' ? -degrees : degrees);
        expect(degrees).toBeLessThanOrEqual(180);
        expect(hintFor(reading({ bearing: turned, roll, pitch }), photo).kind).toBe('facing');
      },
    ),
  );
});

const run = kinds => {
  const steady = createHintSteadier();
  return kinds.map((kind, tick) => steady({ kind }, tick * HINT_TICK_MS).kind);
};

test('a brief wobble over the limit does not flicker', () => {
  expect(new Set(run(['facing', 'left', 'facing', 'left', 'left', 'facing']))).toEqual(
    new Set(['facing']),
  );
});

test('whatever the readings, the hint is one that they called for in the last 300 ms', () => {
  const ticks = Math.floor(300 / HINT_TICK_MS);
  fc.assert(
    fc.property(fc.array(fc.constantFrom('left', 'right', 'facing', 'raise', 'none')), kinds => {
      run(kinds).forEach((shown, tick) =>
        expect(kinds.slice(Math.max(0, tick - ticks + 1), tick + 1)).toContain(shown),
      );
    }),
  );
});

test('doubt becomes a warning after two seconds', () => {
  const shown = run(Array(30).fill('checking'));
  expect([shown[20], shown[29]]).toEqual(['checking', 'disturbed']);
});
