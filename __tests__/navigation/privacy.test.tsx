import { screen } from '@testing-library/react-native';
import { launchApp, press } from '../support/app';
import { location } from '../support/device/location';
import { network } from '../support/device/network';
import { windowNumber } from '../support/samplePack';

test('the path and the tabs ask for nothing but the manifest, and send no position', async () => {
  const { lat, lng } = windowNumber(1);
  location.moveTo({ lat: lat + 0.002, lng });
  await launchApp();

  await press(/^Window 1,/);
  for (const control of ['Navigate', 'AR View', 'Read the whole story', 'Audio intro']) {
    await press(control);
    await press('Back');
  }
  await press('Back');
  for (const name of ['Routes', 'Sources', 'Audio', 'Saved']) await press(name, 'tab');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();

  // The one parameter is the time, which gets the request past caches.
  const requests = network.requestedUrls().map(url => url.replace(/\?t=\d+$/, ''));
  expect(requests).toEqual([process.env.EXPO_PUBLIC_PACK_URL]);
});
