import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { clearMemory } from './device/memory';
import { storage } from './device/storage';
import { system } from './device/system';
import { placeInstalledPack } from './packFixture';
import { SAMPLE_FOLDER } from './samplePack';

configure({ asyncUtilTimeout: 60_000 });

/** Starts the whole app on the device as it is, and waits for its first screen. */
export async function startApp(path = '') {
  system.launchUrl = path ? `timewindows:/${path}` : null;
  render(<App />);
  await waitFor(() => expect(screen.queryAllByLabelText(/./).length).toBeGreaterThan(0));
  await settle();
}

/** Starts the app with the sample tour installed, at a link such as `/window/october-9`. */
export async function launchApp(path = '') {
  placeInstalledPack(SAMPLE_FOLDER);
  await startApp(path);
}

/** Ends the app and starts it again. Files and storage stay. */
export async function restartApp(path = '') {
  screen.unmount();
  clearMemory();
  await startApp(path);
}

/** Lets pending promises, such as a write to storage, finish. */
export const settle = () => act(async () => {});

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export const storedRecord = (name: string) =>
  JSON.parse(storage.items.get(`timeWindows.${name}`) ?? '{}').value;

export function storeRecord(name: string, value: unknown) {
  storage.items.set(`timeWindows.${name}`, JSON.stringify({ formatVersion: 1, value }));
}
