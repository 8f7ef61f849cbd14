import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { writeCameraFeed } from './cameraFeed';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** `CHROME_PATH`, or else the installed Chrome or Chromium. */
export function findBrowser(): string | undefined {
  const chosen = process.env.CHROME_PATH;
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = folders.flatMap(folder => COMMANDS.map(name => join(folder, name)));
  return (chosen ? [chosen] : [...onPath, ...APPLICATIONS]).find(existsSync);
}

/** A camera feed of pure green, a colour that no picture in the app has. */
function greenFeed(): string {
  // Every test worker loads this, and must not rewrite a file that another's browser is playing.
  const written = resolve('.cache/green.y4m');
  if (existsSync(written)) return written;
  return writeCameraFeed('green', Buffer.alloc(3 * 320 * 240, Buffer.from([0, 255, 0])), 320, 240);
}

/** A browser with a fake camera that can reach this machine alone. */
export function browserOptions(cameraFeed: string = greenFeed()): LaunchOptions {
  return {
    executablePath: findBrowser(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeed}`,
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
