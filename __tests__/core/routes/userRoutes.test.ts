import fc from 'fast-check';
import { moveStop, toggleStop, withDraft, withStop } from '../../../src/core/routes/userRoutes';

const id = fc.constantFrom(...'abcdefgh');
const ids = fc.uniqueArray(id, { minLength: 1 });
const route = { id: 'one', name: 'One', windowIds: ['a'], createdAt: 'then', updatedAt: 'then' };

test('a move puts one stop in its place and keeps the order of the others', () => {
  fc.assert(
    fc.property(ids, fc.nat(), fc.integer({ min: -2, max: 9 }), (windowIds, pick, place) => {
      const stop = windowIds[pick % windowIds.length];
      const moved = moveStop(windowIds, stop, place);
      expect(moved.indexOf(stop)).toBe(Math.min(Math.max(place, 0), windowIds.length - 1));
      expect(toggleStop(moved, stop)).toEqual(toggleStop(windowIds, stop));
    }),
  );
});

test('adding a stop keeps every stop that was there, and never doubles one', () => {
  fc.assert(
    fc.property(ids, id, (windowIds, added) => {
      const changed = withStop({ ...route, windowIds }, added, 'now');
      expect(changed.windowIds).toEqual([...new Set([...windowIds, added])]);
    }),
  );
});

test('a draft makes one route however often it is saved, and leaves the others alone', () => {
  const draft = { id: 'two', name: ' Größe  🕯️ ', windowIds: ['b', 'a'] };
  expect(withDraft(withDraft([route], draft, 'now'), draft, 'later')).toEqual([
    route,
    { ...draft, name: 'Größe  🕯️', createdAt: 'now', updatedAt: 'later' },
  ]);
});
