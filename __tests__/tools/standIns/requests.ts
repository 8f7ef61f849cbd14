import type { StandInRequest, StandInSlot } from '../../../tools/standIns/standIns';

const both = (text: string) => ({ de: text, en: text });

/** A request in which every text is `text`. */
export const requestFor = (slot: StandInSlot, words: string, text = 'Am Ring'): StandInRequest => ({
  slot,
  recipe: `stand-in:${words}`,
  window: {
    id: 'test-window',
    number: 7,
    title: both(text),
    summary: both(text),
    placeNow: both(text),
    whyHere: both(text),
  },
  subject: {
    id: 'test-subject',
    kind: 'event',
    date: '1989-10-09',
    title: both(text),
    story: both(text),
    significance: both(text),
    facts: [{ text: both(text), reference: text }],
    backgroundIds: [],
  },
  speech: { language: 'en', text },
});
