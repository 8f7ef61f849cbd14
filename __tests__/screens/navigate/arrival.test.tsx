import { screen } from '@testing-library/react-native';
import { launchApp, storedRecord } from '../../support/app';
import { location } from '../../support/device/location';
import { system } from '../../support/device/system';
import { tap, wait } from '../../support/routeScreens';
import { windowNumber } from '../../support/samplePack';
import { northOf, setAppState, walkTo } from '../../support/walking';

const first = windowNumber(1);
const LINK = `/window/${first.id}/navigate`;
const prompt = () => screen.queryByText('Open AR view?');
const inside = northOf(first, 29);
const outside = northOf(first, 31);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('acceptance 4: 5 s within 30 m asks to open AR, marks the visit, and Saved shows 1/25', async () => {
  location.moveTo(northOf(first, 200));
  await launchApp();
  await tap(/^Window 1,/);
  await tap('Navigate');

  await walkTo(inside, 65);
  await wait(4900);
  expect(prompt()).toBeNull();
  await wait(100);
  expect(prompt()).toBeOnTheScreen();
  expect(screen.getByText('Event · 9 October 1989')).toBeOnTheScreen();
  expect(system.successTicks).toBe(1);
  await tap('Not now');
  expect(screen.getByLabelText(/^Window 1,.*Visited$/)).toBeOnTheScreen();

  await tap('Back');
  await tap('Navigate');
  await walkTo(first);
  await wait(6000);
  expect([prompt(), system.successTicks]).toEqual([null, 1]);
  expect(storedRecord('visits')).toEqual([
    expect.objectContaining({ windowId: first.id, method: 'arrival' }),
  ]);

  await tap('Back');
  await tap('Back');
  await tap('Saved');
  expect(screen.getByText('1/25')).toBeOnTheScreen();
});

test('poor, stale or passing fixes, another window and the background do not arrive', async () => {
  await launchApp(LINK);
  const attempts = [
    () => walkTo(inside, 1500),
    () => walkTo(inside, -1),
    () => walkTo(inside, 8, 60_000),
    () => walkTo(windowNumber(2)),
    async () => {
      await walkTo(inside);
      await wait(4000);
      await walkTo(outside);
    },
    async () => {
      await walkTo(inside);
      await wait(4000);
      await setAppState('background');
      location.position = undefined;
      await wait(2000);
      await setAppState('active');
    },
  ];
  for (const attempt of attempts) {
    await attempt();
    await wait(8000);
    expect([prompt(), storedRecord('visits')]).toEqual([null, undefined]);
  }
});

test('someone who already stands there arrives without a further fix, and yes opens AR', async () => {
  location.moveTo(inside);
  await launchApp(`/window/${first.id}`);
  await wait(12_000);
  expect(prompt()).toBeNull();

  await tap('Navigate');
  await wait(5000);
  await tap('Open AR view');
  expect(screen.queryByTestId('distance')).toBeNull();
  expect(screen.getAllByLabelText(/opacity/i).length).toBeGreaterThan(0);
});
