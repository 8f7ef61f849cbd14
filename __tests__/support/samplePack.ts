import { join } from 'node:path';
import { readPublishedContent } from '../../tools/publishedPack';

/** Published by `npm test` before any test runs. */
export const SAMPLE_FOLDER = join(__dirname, '../../public/pack');

export const sample = readPublishedContent(SAMPLE_FOLDER);

export const windowNumber = (number: number) =>
  sample.windows.find(window => window.number === number);
export const subjectOf = window => sample.subjects.find(subject => subject.id === window.subjectId);
export const overlaysOf = window =>
  sample.overlays.filter(overlay => overlay.windowId === window.id);
