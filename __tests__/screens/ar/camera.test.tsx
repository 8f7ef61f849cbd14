import { act, screen } from '@testing-library/react-native';
import { launchApp, press, settle } from '../../support/app';
import { openAr, photo, place, withFakeTimers } from '../../support/ar';
import { camera } from '../../support/device/camera';
import { location } from '../../support/device/location';
import { system } from '../../support/device/system';

withFakeTimers();

const setAppState = state => act(async () => system.setAppState(state));

function expectCompareMode(reason?: RegExp) {
  expect(screen.getByText(`Then · ${photo.year}`)).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
  expect(camera.running).toBe(0);
  if (reason) expect(screen.getByText(reason)).toBeOnTheScreen();
}

test('acceptance 5: with the camera denied, compare mode explains why and links to Settings', async () => {
  Object.assign(camera, { permission: 'undetermined', answer: 'denied' });
  await launchApp(`/window/${place.id}`);
  await press('AR View');
  expectCompareMode(/may not use the camera/);
  expect(camera.requests).toBe(1);

  await press('Open Settings');
  expect(system.settingsOpened).toBe(1);
  await setAppState('background');
  camera.permission = 'granted';
  await setAppState('active');
  expect(camera.running).toBe(1);
});

test('the camera runs only while its picture shows', async () => {
  camera.permission = 'undetermined';
  await launchApp(`/window/${place.id}`);
  expect([camera.running, camera.requests]).toEqual([0, 0]);
  await press('AR View');
  expect(camera.running).toBe(1);
  const { children, ratio, zoom, selectedLens } = screen.getByTestId('camera').props;
  expect([children, ratio, zoom, selectedLens]).toEqual(Array(4).fill(undefined));

  await press('Compare mode', 'switch');
  expectCompareMode();
  await press('Compare mode', 'switch');
  await setAppState('inactive');
  expect(camera.running).toBe(1);
  await setAppState('background');
  expect(camera.running).toBe(0);
  await setAppState('active');
  expect(camera.running).toBe(1);
  await press('Back');
  expect(camera.running).toBe(0);
});

test.each(['error', 'silent'])(
  'a camera whose start is %s gives way to compare mode, with Retry',
  async start => {
    camera.start = start;
    await openAr();
    await act(async () => jest.advanceTimersByTime(5000));
    expectCompareMode(/did not start/);

    camera.start = 'ready';
    await press('Retry');
    await act(async () => jest.advanceTimersByTime(6000));
    expect(camera.running).toBe(1);
  },
);

test('someone far from every window compares, and can still switch the camera on', async () => {
  location.moveTo({ lat: place.lat + 0.06, lng: place.lng });
  camera.permission = 'undetermined';
  await launchApp(`/window/${place.id}`);
  await press('AR View');
  expectCompareMode(/far from this tour/);
  expect(camera.requests).toBe(0);

  await press('Switch the camera on');
  await settle();
  expect(camera.running).toBe(1);
});

test('a position too vague to be known as far opens the camera', async () => {
  location.moveTo({ lat: place.lat + 0.06, lng: place.lng }, 3000);
  await openAr();
  expect(camera.running).toBe(1);
});

test('the story opens over a camera that stays on', async () => {
  await openAr();
  await press(/^Open the story/);
  expect(screen.getByText(place.whyHere.en)).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByText(place.whyHere.en)).toBeNull();
  expect([camera.running, camera.mounts]).toEqual([1, 1]);
});
