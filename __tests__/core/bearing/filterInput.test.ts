import fc from 'fast-check';
import { cameraBearing, cameraPitch } from '../../../src/core/bearing/attitude';
import { createBearingFilter } from '../../../src/core/bearing/filter';
import { length, scale, ZERO } from '../../../src/core/bearing/vector';
import { turnBetween } from '../../../src/core/geo';
import { CITY, simulatePhone } from '../../support/simulatedPhone';

const feed = (filter, samples) => samples.map(sample => filter.update(sample)).at(-1);
const later = (samples, seconds) => samples.map(sample => ({ ...sample, t: sample.t + seconds }));
const facingEast = simulatePhone({ seconds: 3 });
const facingSouth = simulatePhone({ seconds: 3, bearing: () => 180 });

function settledFilter() {
  const filter = createBearingFilter(CITY);
  return { filter, reading: feed(filter, facingEast) };
}

describe.each([ZERO, undefined])('with the rotation rate %j', rotationRate => {
  // The field is 19.4 µT to magnetic north and 45.7 µT down.
  test.each([
    ['upright', 0, 0, [0, -45.7, -19.4], [0, 1, 0]],
    ['upright', 90, 0, [-19.4, -45.7, 0], [0, 1, 0]],
    ['upright', 180, 0, [0, -45.7, 19.4], [0, 1, 0]],
    ['upright', 270, 0, [19.4, -45.7, 0], [0, 1, 0]],
    ['looking up', 90, 10, [-19.4, -45.0, 7.9], [0, 0.985, -0.174]],
    ['top edge left', 90, 0, [-45.7, 19.4, 0], [1, 0, 0]],
    ['top edge right', 90, 0, [45.7, -19.4, 0], [-1, 0, 0]],
    ['rolled', 225, 25, [7.3, -37.5, 31.7], [0.157, 0.893, -0.423]],
  ])('%s at a magnetic bearing of %d°', (_pose, bearing, pitch, field, up) => {
    const samples = facingEast.map(({ t }) => ({
      t,
      acceleration: scale(up, 9.81),
      rotationRate,
      field,
    }));
    const { attitude, trusted } = feed(createBearingFilter(CITY), samples);
    expect(turnBetween(bearing + CITY.declinationDeg, cameraBearing(attitude))).toBeCloseTo(0, 0);
    expect(cameraPitch(attitude)).toBeCloseTo(pitch, 0);
    expect(trusted).toBe(true);
  });
});

test.each([2.98, 2.9, 0])('skips a sample that is resent with the time %d', t => {
  const { filter, reading } = settledFilter();
  expect(feed(filter, Array(3).fill({ ...facingSouth[0], t }))).toBe(reading);
});

test('starts afresh after a gap', () => {
  const { filter } = settledFilter();
  const samples = later(facingSouth, 4);
  expect(feed(filter, samples)).toEqual(feed(createBearingFilter(CITY), samples));
});

test('starts afresh when the clock is set back', () => {
  const { filter } = settledFilter();
  expect(feed(filter, facingSouth)).toEqual(feed(createBearingFilter(CITY), facingSouth.slice(1)));
});

test('starts afresh when gravity shows that a turn was missed', () => {
  const { filter } = settledFilter();
  const sideways = simulatePhone({ seconds: 4, roll: () => 90 });
  const { attitude, trusted } = feed(filter, later(sideways, 3));
  expect(Math.abs(turnBetween(90, cameraBearing(attitude)))).toBeLessThan(3);
  expect(trusted).toBe(true);
});

test.each([
  { t: NaN },
  { field: ZERO },
  { field: [NaN, 1, 1] },
  { acceleration: ZERO },
  { acceleration: [Infinity, 0, 0] },
  { acceleration: [0, 9.81, 0], field: [0, -45, 0] },
])('holds its attitude, untrusted, for the sample %p', fault => {
  const { filter, reading } = settledFilter();
  const next = { ...facingEast[0], t: 3 };
  expect(filter.update({ ...next, ...fault })).toEqual({ ...reading, trusted: false });
  expect(filter.update(next).trusted).toBe(true);
});

test('gives unit axes whatever it is fed, and is right again after a gap', () => {
  const number = fc.oneof({ weight: 9, arbitrary: fc.integer({ min: -40, max: 40 }) }, fc.double());
  const vector = fc.tuple(number, number, number);
  const step = fc.record({
    dt: fc.constantFrom(-1, 0, 1e-9, 0.02, 0.1, 0.4),
    acceleration: vector,
    rotationRate: fc.option(vector, { nil: undefined }),
    field: vector,
  });
  const clean = later(facingEast.slice(0, 5), 1000);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), steps => {
      const filter = createBearingFilter(CITY);
      let t = 0;
      for (const { dt, ...vectors } of steps) {
        const { attitude } = filter.update({ t: (t += dt), ...vectors });
        for (const axis of Object.values(attitude)) expect(length(axis)).toBeCloseTo(1, 6);
      }
      expect(feed(filter, clean)).toEqual(feed(createBearingFilter(CITY), clean));
    }),
  );
});
