import { Kalman } from '../../../src/core/bearing/kalman';

const [POSITION, SPEED] = [0, 1];

function afterTwoSeconds() {
  const kalman = new Kalman(2);
  kalman.forget(POSITION, 2);
  kalman.forget(SPEED, 1);
  kalman.couple(POSITION, SPEED, 2);
  return kalman;
}

test('a measurement of one state corrects the state that drove it', () => {
  const kalman = afterTwoSeconds();
  kalman.observe([[POSITION, 1]], 10, 2);
  expect(kalman.value(POSITION)).toBeCloseTo(8);
  expect(kalman.value(SPEED)).toBeCloseTo(2);
  expect(kalman.variance([[POSITION, 1]])).toBeCloseTo(1.6);
  expect(kalman.variance([[SPEED, 1]])).toBeCloseTo(0.6);
});

test('a forgotten state is tied to no other', () => {
  const kalman = afterTwoSeconds();
  kalman.forget(POSITION, 1);
  kalman.observe([[POSITION, 1]], 10, 1);
  expect([kalman.value(POSITION), kalman.value(SPEED)]).toEqual([5, 0]);
});

test('a measurement with no weight changes nothing', () => {
  const kalman = afterTwoSeconds();
  kalman.observe([[POSITION, 1]], 10, Infinity);
  expect([kalman.value(POSITION), kalman.variance([[POSITION, 1]])]).toEqual([0, 8]);
});
