import type { Language } from '../../src/core/language';
import type { Subject, TimeWindow } from '../../src/core/model/content';

export const STAND_IN_PREFIX = 'stand-in:';

export type StandInSlot = 'photo' | 'document' | 'film' | 'audio';

export type WindowTexts = Pick<
  TimeWindow,
  'id' | 'number' | 'title' | 'summary' | 'placeNow' | 'placeThen' | 'whyHere'
>;

export interface Speech {
  language: Language;
  text: string;
}

export interface StandInRequest {
  /** The whole cell. */
  recipe: string;
  slot: StandInSlot;
  /** The row's first window. */
  window?: WindowTexts;
  /** That window's subject. */
  subject?: Subject;
  /** For `audio`. */
  speech?: Speech;
}

/** Absolute paths in the cache: one picture, a document's pages, one MP4 with a poster, or one MP3. */
export interface StandIn {
  files: string[];
  poster?: string;
  credit: string;
}
