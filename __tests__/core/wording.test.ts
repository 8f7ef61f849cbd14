import { contrast, readableOn } from '../../src/core/contrast';
import { firstSpokenLanguage } from '../../src/core/language';
import { catalogueIn } from '../../src/core/texts/catalogue';
import { palette } from '../../src/core/tokens';
import { wordings } from '../../src/core/wording';

const { de, en } = wordings;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

test('every text is in both languages, with the same values in it', () => {
  const outline = language =>
    Object.fromEntries(
      flatten(catalogueIn(language)).map(([key, text]) => [
        key,
        [text !== '', (text.match(/{{.+?}}/g) ?? []).sort()],
      ]),
    );
  expect(outline('de')).toEqual(outline('en'));
});

test('a text that a pack lacks shows in the other language', () => {
  expect([de.local({ de: '', en: 'Square' }), en.local({ de: 'Platz', en: '' })]).toEqual([
    'Square',
    'Platz',
  ]);
});

test('the language is the first of the device’s that the app speaks', () => {
  expect([['fr', 'de', 'en'], [null, 'en'], ['fr']].map(firstSpokenLanguage)).toEqual([
    'de',
    'en',
    'en',
  ]);
});

test('users’ text stays text', () => {
  const name = '<b>$t(common.back)</b> {{name}} & Co';
  expect(en.t('place.nameThen', { name })).toBe(`Known then as: ${name}`);
});

test('distances and sizes are rounded as people say them', () => {
  expect([12, 203, 996, 1240, 9960, 512_345].map(en.distance)).toEqual([
    '10 m',
    '200 m',
    '1.0 km',
    '1.2 km',
    '10 km',
    '512 km',
  ]);
  expect([de.distance(1240), de.fileSize(2_450_001), en.fileSize(900)]).toEqual([
    '1,2 km',
    '2,5 MB',
    '0.1 MB',
  ]);
});

test('text keeps a contrast of 4.5 on every ground', () => {
  for (const ground of [palette.night, palette.card, palette.raised, palette.candleWash]) {
    for (const tone of [palette.chalk, palette.ash, palette.candle, palette.alarm]) {
      expect(contrast(ground, tone)).toBeGreaterThanOrEqual(4.5);
    }
  }
  expect([readableOn('#E8A020'), readableOn('#102060')]).toEqual([palette.night, palette.chalk]);
});
