import fc from 'fast-check';
import { likelyScreenAngle, pinnedPlacement, viewOf } from '../../../src/core/overlay/anchor';
import { attitudeAt } from '../../support/pose';

const upright = { width: 390, height: 844 };
const sideways = { width: 844, height: 390 };
const view = (pose, frame) => viewOf(attitudeAt(pose), likelyScreenAngle(attitudeAt(pose), frame));
const near = ({ x = 0, y = 0, rotation = 0 }) => ({
  x: expect.closeTo(x, 0),
  y: expect.closeTo(y, 0),
  rotation: expect.closeTo(rotation),
});

test.each([
  [0, upright],
  [180, upright],
  [90, sideways],
  [-90, sideways],
])('with the device rolled by %d°, the picture moves against the phone', (roll, frame) => {
  const after = pose =>
    pinnedPlacement(
      view({ bearing: 355, roll }, frame),
      view({ bearing: 355, roll, ...pose }, frame),
      frame,
    );
  expect(after({ bearing: 28 })).toMatchObject(near({ x: -422 }));
  expect(after({ pitch: 33 })).toMatchObject(near({ y: 422 }));
  expect(after({ roll: roll + 18 })).toMatchObject(near({ rotation: Math.PI / 10 }));
  expect(after({ bearing: 175 })).toBeUndefined();
});

test('it stays upright when the screen turns with the device', () => {
  expect(pinnedPlacement(view({}, upright), view({ roll: 90 }, sideways), sideways)).toMatchObject(
    near({}),
  );
});

test('it is back in place whenever the phone is', () => {
  const angle = fc.integer({ min: -180, max: 180 });
  fc.assert(
    fc.property(fc.record({ bearing: angle, pitch: angle, roll: angle }), pose => {
      const placement = pinnedPlacement(view(pose, upright), view(pose, upright), upright);
      expect(placement).toMatchObject({ ...near({}), scale: expect.closeTo(1) });
    }),
  );
});
