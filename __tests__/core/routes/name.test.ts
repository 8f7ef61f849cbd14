import fc from 'fast-check';
import { nameOfCopy, nameProblem } from '../../../src/core/routes/name';

const CHARACTERS = [
  ...['a', 'ß', 'Ü', 'U\u0308', '京', '𠮷', '🕯️', '👍🏽', '1️⃣', '🇩🇪', '🏳️‍🌈', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏻'],
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
];
const names = fc
  .array(fc.constantFrom(...CHARACTERS), { minLength: 1, maxLength: 90, size: 'max' })
  .map(characters => characters.join(''));
const segments = text => [...new Intl.Segmenter().segment(text)].map(part => part.segment);

test.each(CHARACTERS)('60 of %s fit and 61 do not', character => {
  expect(nameProblem(` ${character.repeat(60)} `)).toBeUndefined();
  expect(nameProblem(character.repeat(61))).toBe('tooLong');
});

test.each(['', '   ', '\t\n', '\u00A0\u3000', '\u200B\u200D', '\uFE0F', '\u3164', '\0'])(
  '%j is blank',
  name => expect(nameProblem(name)).toBe('blank'),
);

test('a letter under endless accents is too long', () => {
  expect(nameProblem(`a${'\u0301'.repeat(1e6)}`)).toBe('tooLong');
});

test('names are counted as Intl.Segmenter counts them', () => {
  fc.assert(
    fc.property(names, name => {
      expect(nameProblem(name)).toBe(segments(name).length > 60 ? 'tooLong' : undefined);
    }),
  );
});

test("a copy's name fits, and is cut only where needed and between characters", () => {
  fc.assert(
    fc.property(names, name => {
      const copy = nameOfCopy(name, '(copy)');
      const whole = segments(name);
      expect(nameProblem(copy)).toBeUndefined();
      expect(copy).toBe(`${whole.length > 53 ? `${whole.slice(0, 52).join('')}…` : name} (copy)`);
    }),
  );
});
