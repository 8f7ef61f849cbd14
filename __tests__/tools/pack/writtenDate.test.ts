import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDate, parseDate } from '../../../src/core/dates';
import { readOptionalDate, readWrittenDate } from '../../../tools/pack/tables/writtenDate';
import '../../support/seedProperties';

const FORMS = {
  '1989-10-09':
    '1989-10-09|9.10.1989|09.10.1989|9. 10. 1989|1989.10.09|1989/10/09|19891009|9. Oktober 1989|9 Oct 1989|October 9th, 1989|09-Okt-1989|Montag, den 9. Oktober 1989|1989-10-09 00:00:00|[9.10.1989]',
  '1989-10-23': '23/10/1989|10/23/1989|23-10-1989',
  '1989-10': 'Oktober 1989|OKT. 1989|1989-10|1989.10|10/1989|10.1989|1989-10-00|00.10.1989',
  '1990-02': '1990.02',
  '1990-03': 'März 1990|Mrz 1990|March 1990',
  '1988~': 'um 1988|1988 (um)|ca. 1988|ca.1988|c. 1988|about 1988|1988?|1988~|[um 1988]',
  '1982/1989': '1982-1989|1982 – 1989|1982/1989|1982-89|1982 bis 1989|von 1982 bis 1989',
  '1982/1989~': 'um 1982-1989',
  '1989/1990': '1989/90',
  '1980/1989': '1980er|1980er Jahre|1980s',
  '1989-10-09/1989-10-11':
    '9.-11. Oktober 1989|9.–11.10.1989|9.10.-11.10.1989|9-11 October 1989|1989-10-09/1989-10-11|1989.10.09 - 1989.10.11',
  '1989-05/1989-06': 'Mai bis Juni 1989|May-June 1989|Mai/Juni 1989|1989-05/1989-06',
  '1989-09-04/1990-03': '4. September 1989 - März 1990',
};
for (const [value, forms] of Object.entries(FORMS)) {
  test(`${value} is read from ${forms}`, () => {
    for (const form of forms.split('|')) {
      assert.deepEqual([form, readWrittenDate(form)], [form, { ok: true, value }]);
    }
  });
}

const FAULTS = {
  impossible: '31.11.1989|29.2.1989|1989-13-01|10.13.1989|1989-1982|11.-9. Oktober 1989|0.0.0000',
  ambiguous: '03/04/1989|3-4-1989|9.10.89|Okt 89|1990.1|2001/02|1999/00|9/10/89',
  'not a date': 'Herbst 1989|32790|Ju 1989|vor 1989|nach Oktober 1989|1989, 1990|89',
};
for (const [fault, forms] of Object.entries(FAULTS)) {
  test(`${fault}: ${forms}`, () => {
    for (const form of forms.split('|')) {
      const result = readWrittenDate(form);
      assert.match(result.error ?? `${form} gave ${result.value}`, new RegExp(`" is ${fault}`));
    }
  });
}

test('a source may be undated', () => {
  assert.deepEqual(readOptionalDate('o. D.'), { ok: true, value: undefined });
});

test("every date reads back from the pack's form and from what the app shows", () => {
  const point = fc
    .tuple(
      fc.date({ min: new Date('1800-01-01'), max: new Date('2099-12-31'), noInvalidDate: true }),
      fc.constantFrom(4, 7, 10),
    )
    .map(([date, length]) => date.toISOString().slice(0, length));
  const date = fc
    .tuple(fc.array(point, { minLength: 1, maxLength: 2 }), fc.constantFrom('', '~'))
    .map(([points, about]) => points.sort().join('/') + about);
  fc.assert(
    fc.property(date, value => {
      for (const written of [value, formatDate(value, 'de'), formatDate(value, 'en')]) {
        assert.deepEqual(readWrittenDate(written), { ok: true, value });
      }
    }),
  );
});

test('whatever is typed, the result is a real date or a refusal', () => {
  const piece = fc.constantFrom('1989', '10', '9', '31', '00', '.', '-', '/', ' ', 'Mai', 'um');
  fc.assert(
    fc.property(fc.string({ unit: piece }), text => {
      const result = readWrittenDate(text);
      assert.ok(result.ok ? parseDate(result.value) : result.error);
    }),
  );
});
