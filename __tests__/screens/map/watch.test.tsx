import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, settle } from '../../support/app';
import { location } from '../../support/device/location';
import { tap, wait } from '../../support/routeScreens';
import { windowNumber } from '../../support/samplePack';
import { northOf, setAppState, walkTo } from '../../support/walking';

const first = windowNumber(1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('one watch, with no distance filter, serves screen after screen and stops when unseen', async () => {
  await launchApp();
  expect([...location.watches].map(watch => watch.options)).toEqual([
    expect.objectContaining({
      accuracy: 5,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    }),
  ]);

  await tap(/^Window 1,/);
  await tap('Navigate');
  await tap('Back');
  await tap('Back');
  expect([location.watchesStarted, location.watches.size]).toEqual([1, 1]);

  await setAppState('background');
  expect(location.watches.size).toBe(0);
  await setAppState('active');
  expect(location.watches.size).toBe(1);
  await tap('Audio');
  expect(location.watches.size).toBe(0);
});

test('a link to a window does not ask for permission; the map under it asks once it shows', async () => {
  location.permission = 'undetermined';
  await launchApp(`/window/${first.id}`);
  expect(location.prompts).toBe(0);
  await tap('Back');
  expect([location.prompts, location.watches.size]).toEqual([1, 1]);
});

test('a subscription that arrives after the app has left is removed', async () => {
  let deliver;
  location.subscribing = new Promise(resolve => (deliver = resolve));
  await launchApp();
  await setAppState('background');
  expect(location.watches.size).toBe(1);
  deliver();
  await settle();
  expect(location.watches.size).toBe(0);
});

test('a watch that dies restarts, whether or not the system says so', async () => {
  await launchApp(`/window/${first.id}/navigate`);
  location.killWatches();
  await walkTo(northOf(first, 300));
  expect(screen.queryByText('300 m')).toBeNull();

  await wait(Platform.OS === 'ios' ? 3000 : 24_000);
  expect(screen.getByText('300 m')).toBeOnTheScreen();
  expect(location.watches.size).toBe(1);
});

test('a position from before a long break is not shown as current', async () => {
  location.moveTo(northOf(first, 300));
  await launchApp(`/window/${first.id}/navigate`);
  await setAppState('background');
  location.position = undefined;
  await wait(600_000);
  await setAppState('active');
  expect(screen.queryByText('300 m')).toBeNull();
  expect(screen.getByText('Looking for your position…')).toBeOnTheScreen();
});
