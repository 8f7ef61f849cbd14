import fc from 'fast-check';
import { isSafePath, storedPath } from '../../../src/core/pack/paths';

const path = fc
  .array(
    fc.constantFrom('.', '..', '/', '\\', '~', '%2e', '~25~', '%', 'a', 'ü', ' ', '?', '#', '😀'),
  )
  .map(parts => parts.join(''));

test.each(['../x', 'a/../../x', '/x', 'C:/x', 'a//b', 'a/./b', '', 'a\0b', 'a'.repeat(256)])(
  '%j is unsafe',
  unsafe => expect(isSafePath(unsafe)).toBe(false),
);

test.each(['pack.json', 'media/a..b.jpg', '.hidden', 'Straße 1/Київ.jpg'])('%j is safe', safe =>
  expect(isSafePath(safe)).toBe(true),
);

test('a safe path is stored inside its folder, under a name that no URL parser changes', () => {
  fc.assert(
    fc.property(path.filter(isSafePath), safe => {
      const stored = storedPath(safe);
      expect(decodeURIComponent(new URL(stored, 'file:///pack/').pathname)).toBe(`/pack/${stored}`);
    }),
  );
});

test('a stored name tells its path, so no two files share one', () => {
  const restored = stored =>
    stored
      .slice('files/'.length)
      .replace(/~(\w+)~/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  fc.assert(fc.property(path, any => restored(storedPath(any)) === any));
});
