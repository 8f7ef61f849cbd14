import fc from 'fast-check';
import { dateSpan, dayToPoint, formatDate, parseDate } from '../../src/core/dates';

test.each([
  ['1989-10-09', '9. Oktober 1989', '9 October 1989'],
  ['1989-10', 'Oktober 1989', 'October 1989'],
  ['1982/1989', '1982–1989', '1982–1989'],
  ['1988~', 'um 1988', 'about 1988'],
  ['1982-09/1989', 'September 1982 – 1989', 'September 1982 – 1989'],
  ['1989-12-01/1990-05-06', '1. Dezember 1989 – 6. Mai 1990', '1 December 1989 – 6 May 1990'],
])('%s keeps its precision', (date, german, english) => {
  expect(formatDate(date, 'de')).toBe(german);
  expect(formatDate(date, 'en')).toBe(english);
});

test.each(['', '89', '1989-11-31', '1989-02-29', '1989-13', '1989-10-00', '1990/1989', '1989/'])(
  '"%s" is no date',
  text => expect(parseDate(text)).toBeUndefined(),
);

test('a month or a year spans all of its days', () => {
  const length = text => dateSpan(text).last - dateSpan(text).first + 1;
  expect(['1989-10-09', '1988-02', '1989', '1988/1989'].map(length)).toEqual([1, 29, 365, 731]);
});

test('every real day reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), day => {
      const iso = new Date(day * 86_400_000).toISOString().slice(0, 10);
      expect(dateSpan(iso)).toEqual({ first: day, last: day });
      expect(parseDate(iso).start).toEqual(dayToPoint(day));
    }),
  );
});
