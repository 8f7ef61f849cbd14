import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';

/** Published by `npm test` before any test runs. */
export const SAMPLE_FOLDER = join(__dirname, '../../public/pack');

function readSample() {
  const manifest = JSON.parse(readFileSync(join(SAMPLE_FOLDER, 'manifest.json'), 'utf8'));
  const zip = new Uint8Array(readFileSync(join(SAMPLE_FOLDER, manifest.url)));
  const entries = unzipSync(zip, { filter: entry => entry.name === 'pack.json' });
  return JSON.parse(Buffer.from(entries['pack.json']).toString());
}

export const sample = readSample();

export const windowNumber = (number: number) =>
  sample.windows.find(window => window.number === number);
export const subjectOf = window => sample.subjects.find(subject => subject.id === window.subjectId);
export const overlaysOf = window =>
  sample.overlays.filter(overlay => overlay.windowId === window.id);
