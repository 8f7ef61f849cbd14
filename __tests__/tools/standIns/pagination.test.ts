import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import '../../support/seedProperties';
import { lettering, textWidth } from '../../../tools/standIns/lettering';
import { PAGE, paginate } from '../../../tools/standIns/pagination';

const word = fc.oneof(
  fc.constantFrom('Pleiße', 'Überwachung', 'Karl-Marx-Platz', '„Volk“', '–', 'a/b', '\n'),
  fc.string({ maxLength: 90, size: 'max' }),
);
const paragraphs = fc.array(
  fc.record({
    role: fc.constantFrom('title', 'date', 'lead', 'heading', 'body', 'reference'),
    text: fc.array(word, { maxLength: 30, size: 'max' }).map(words => words.join(' ')),
  }),
);
const letters = (parts: { text: string }[]) =>
  parts.map(({ text }) => text.replace(/\s/g, '')).join('');

test('pagination loses no text, and keeps every line on its page', () => {
  fc.assert(
    fc.property(paragraphs, given => {
      const pages = paginate(given);
      assert.equal(letters(pages.flat()), letters(given));
      assert.ok(pages.every(lines => lines.length > 0));
      for (const { text, style, baseline } of pages.flat()) {
        assert.ok(textWidth(text, style) <= PAGE.width - 2 * PAGE.margin, text);
        assert.ok(baseline > PAGE.textTop && baseline <= PAGE.textBottom);
      }
    }),
    { numRuns: 40 },
  );
});

test('a reference stays on the page of its fact', () => {
  const fact = [
    { role: 'body', text: 'A fact that is long enough to need a second line on the page.' },
    { role: 'reference', text: 'Reference' },
  ] as const;
  const pages = paginate(Array(30).fill(fact).flat());
  assert.ok(pages.length > 2);
  for (const lines of pages) assert.equal(lines.at(-1)?.text, 'Reference');
});

test('lettering turns any text, markup too, into one path of numbers', () => {
  const markup = fc.constantFrom('"/><image href="a.png"/>', '&amp; <b>', ']]>');
  fc.assert(
    fc.property(fc.oneof(markup, fc.string({ unit: 'binary' })), text => {
      const svg = lettering(text, 0, 0, { face: 'body', size: 30, colour: '#000' });
      assert.match(svg, /^<path transform="[^"<]+" fill="#000" d="[Mmlq\d .-]*"\/>$/);
    }),
  );
});
