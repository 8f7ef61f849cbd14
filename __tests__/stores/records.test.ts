import { savePrefs, usePrefsStore } from '../../src/stores/prefsStore';
import { useToastStore } from '../../src/stores/toastStore';
import { markVisited, unmarkVisited, useVisitStore } from '../../src/stores/visitStore';
import { clearMemory } from '../support/device/memory';
import { storage } from '../support/device/storage';

const KEY = 'timeWindows.visits';
const visitedIds = () => useVisitStore.getState().value.map(visit => visit.windowId);
const toast = () => useToastStore.getState().toast?.text;

test('records of format 1 open whole', async () => {
  const visit = { windowId: 'a', visitedAt: '2027-01-06T10:00:00.000Z', method: 'arrival' };
  storage.items.set(KEY, JSON.stringify({ formatVersion: 1, value: [visit] }));
  storage.items.set(
    'timeWindows.prefs',
    '{"formatVersion":1,"value":{"language":"de","overlayOpacity":0}}',
  );
  await Promise.all([useVisitStore.load(), usePrefsStore.load()]);
  expect(useVisitStore.getState().value).toEqual([visit]);
  expect(usePrefsStore.getState().value).toEqual({ language: 'de', overlayOpacity: 0 });
});

test('quick successive changes all persist', async () => {
  await Promise.all([...['a', 'b', 'c'].map(id => markVisited(id, 'manual')), unmarkVisited('b')]);
  clearMemory();
  await useVisitStore.load();
  expect(visitedIds()).toEqual(['a', 'c']);
});

test('a window keeps its first visit', async () => {
  await markVisited('a', 'arrival');
  await markVisited('a', 'manual');
  expect(useVisitStore.getState().value).toMatchObject([{ windowId: 'a', method: 'arrival' }]);
});

test('a failed write says so and leaves the old value, in storage and on screen', async () => {
  await savePrefs({ overlayOpacity: 70 });
  const before = new Map(storage.items);
  storage.failWrites = true;
  expect(await savePrefs({ overlayOpacity: 10 })).toBe(false);
  expect([usePrefsStore.getState().value.overlayOpacity, toast()]).toEqual([
    70,
    'common.writeFailed',
  ]);
  expect(storage.items).toEqual(before);
});

test('a value that could not be read back is not saved', async () => {
  await savePrefs({ language: 'de' });
  expect(await savePrefs({ overlayOpacity: NaN })).toBe(false);
  expect(await usePrefsStore.load()).toBe(true);
  expect(usePrefsStore.getState().value).toEqual({ language: 'de', overlayOpacity: 50 });
});

test.each([
  ['cut off', '{"formatVersion":1,"value":[{"wi', 'common.readFailed'],
  ['of another shape', '{"formatVersion":1,"value":{"a":1}}', 'common.readFailed'],
  ['from a newer app', '{"formatVersion":2,"value":[]}', 'common.newerRecord'],
])('a record that is %s is never overwritten', async (_, text, message) => {
  storage.items.set(KEY, text);
  await useVisitStore.load();
  expect(await markVisited('a', 'manual')).toBe(false);
  expect([storage.items.get(KEY), toast()]).toEqual([text, message]);
});

test('a record that failed to load at launch is built on once it can be read', async () => {
  await markVisited('a', 'manual');
  clearMemory();
  storage.failReads = true;
  await useVisitStore.load();
  storage.failReads = false;
  await markVisited('b', 'manual');
  expect(visitedIds()).toEqual(['a', 'b']);
});
