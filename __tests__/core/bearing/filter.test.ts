import { cameraBearing, cameraPitch } from '../../../src/core/bearing/attitude';
import { createBearingFilter } from '../../../src/core/bearing/filter';
import { ZERO } from '../../../src/core/bearing/vector';
import { turnBetween } from '../../../src/core/geo';
import { CITY, simulatePhone } from '../../support/simulatedPhone';

const lookingAround = { bearing: t => 20 + 70 * Math.sin(t / 3), pitch: t => 15 * Math.sin(t / 2) };
const during = (from, to, vector) => t => (t >= from && t < to ? vector : ZERO);

/** Gives a function that sums up the readings between two times. */
function run(scene) {
  const filter = createBearingFilter(scene.city ?? CITY);
  const readings = simulatePhone(scene).map(sample => {
    const { attitude, trusted } = filter.update(sample);
    const error = turnBetween(sample.bearing, cameraBearing(attitude));
    return { t: sample.t, trusted, error, pitchError: cameraPitch(attitude) - sample.pitch };
  });
  return (from, to = Infinity) => {
    const rows = readings.filter(({ t }) => t >= from && t < to);
    const worst = values => Math.max(...values.map(Math.abs));
    return {
      trustedShare: rows.filter(row => row.trusted).length / rows.length,
      error: worst(rows.map(row => row.error)),
      trustedError: worst(rows.map(row => (row.trusted ? row.error : 0))),
      pitchError: worst(rows.map(row => row.pitchError)),
      jump: worst(rows.slice(1).map((row, index) => row.error - rows[index].error)),
    };
  };
}

function expectRight(summary, withinDeg) {
  expect(summary.trustedShare).toBe(1);
  expect(summary.error).toBeLessThan(withinDeg);
}

describe('in a clean field', () => {
  test.each([
    ['upright', {}],
    ['with the top edge left', { roll: () => 90 }],
    ['while it rolls', { roll: t => 20 * t }],
    ['at 5 Hz', { hertz: 5 }],
    ['at 10 Hz', { hertz: 10 }],
    ['at 200 Hz', { hertz: 200 }],
    ['in the south', { city: { declinationDeg: 13, strengthMicroTesla: 57, dipDeg: -64 } }],
    ['at the equator', { city: { declinationDeg: -20, strengthMicroTesla: 26, dipDeg: 0 } }],
  ])('follows a phone that looks around %s', (_name, scene) => {
    const summary = run({ seconds: 20, ...lookingAround, ...scene })(2);
    expectRight(summary, 4);
    expect(summary.pitchError).toBeLessThan(1);
  });

  test('follows it without a gyroscope', () => {
    expectRight(run({ seconds: 20, ...lookingAround, hasGyro: () => false })(1), 8);
  });

  test('stays level while its holder walks, starts and stops', () => {
    const push = t => (t % 10 < 1 ? 1.4 : 0) * (t % 20 < 10 ? 1 : -1);
    const acceleration = t => [
      1.5 * Math.sin(12 * t) + push(t),
      Math.sin(6 * t),
      2 * Math.sin(12 * t),
    ];
    const summary = run({ seconds: 40, acceleration })(10);
    expectRight(summary, 6);
    expect(summary.pitchError).toBeLessThan(3);
  });

  test('keeps a still picture still', () => {
    expect(run({ seconds: 20 })(5).jump).toBeLessThan(0.05);
  });

  test('trusts a still phone with a modest calibration offset', () => {
    expectRight(run({ seconds: 20, fieldOffset: [3, 2, -3] })(5), 12);
  });

  test('learns a large calibration offset as the phone turns', () => {
    expectRight(run({ seconds: 30, ...lookingAround, fieldOffset: [8, 5, -8] })(15), 3);
  });

  test('stops trusting a turn that the gyroscope missed, and then finds north again', () => {
    const between = run({ seconds: 50, bearing: t => (t < 15.01 ? 90 : 180) });
    expect(between(18).trustedError).toBeLessThan(5);
    expectRight(between(45), 5);
  });
});

describe('beside steel', () => {
  test('bridges a passing disturbance with a biased gyroscope', () => {
    const strayField = during(20, 35, [25, 0, 10]);
    const gyroBias = [0.01, -0.01, 0.01];
    expectRight(run({ seconds: 45, ...lookingAround, gyroBias, strayField })(15), 4);
  });

  test.each([
    ['stands', {}, [15, 0, 0]],
    ['stands', {}, [-25, 0, 0]],
    ['looks around', lookingAround, [25, 0, 10]],
  ])('gives up in time when its holder %s there for long (%#)', (_name, scene, stray) => {
    const between = run({ seconds: 130, hertz: 25, ...scene, strayField: during(20, 110, stray) });
    expect(between(0).trustedError).toBeLessThan(20);
    expect(between(100, 110).trustedShare).toBe(0);
    expectRight(between(125), 8);
  });

  test.each([true, false])('never trusts a steady wrong field (gyroscope: %s)', hasGyro => {
    const scene = { seconds: 60, strayField: () => [20, 5, -10], hasGyro: () => hasGyro };
    expect(run(scene)(0).trustedShare).toBe(0);
  });

  test('recovers from a start in a wrong field, and glides there', () => {
    const between = run({ seconds: 40, strayField: during(0, 20, [25, 0, 0]) });
    expect(between(0, 20).trustedShare).toBe(0);
    expect(between(0).trustedError).toBeLessThan(10);
    expect(between(1).jump).toBeLessThan(6);
    expectRight(between(32), 4);
  });

  test('recovers from a start in a reversed field that looked clean', () => {
    expectRight(run({ seconds: 40, strayField: during(0, 10, [0, -39, 0]) })(35), 4);
  });
});

describe('with a gyroscope that comes and goes', () => {
  test('carries on through both changes', () => {
    const between = run({ seconds: 30, ...lookingAround, hasGyro: t => t >= 10 && t < 20 });
    expect(between(1).error).toBeLessThan(10);
    expectRight(between(12, 20), 4);
    expectRight(between(21), 8);
  });

  test('keeps its heading in a disturbance when single rates are missing', () => {
    const hasGyro = t => Math.round(t * 50) % 25 !== 24;
    const strayField = during(15, 25, [30, 0, 0]);
    expectRight(run({ seconds: 25, ...lookingAround, hasGyro, strayField })(10), 4);
  });
});
