import { parseDate } from '../../../src/core/dates';
import { dateWords } from '../../../src/core/texts/dates';
import { fail, succeed, type Result } from '../../../src/core/result';
import { quote } from '../problems';

type Fault = keyof typeof FAULTS;
/** Year, month and day, as far as they are known. */
type Point = number[];

const FAULTS = {
  unknown: 'is not a date. Write it like 9.10.1989, Oktober 1989, um 1988 or 1982-1989',
  ambiguous: 'is ambiguous. Write the month as a word and the year in full',
  impossible: 'is impossible: there is no such day or month, or the period ends before it starts',
};

const ABOUT = /^(?:um|ca|circa|etwa|about|around|c)\b\.?|^~|[~?]$|[([](?:um|ca\.?|circa|\?)[)\]]$/;
const WEEKDAY = /^(?:[a-z]+(?:tag|day)|mittwoch|sonnabend),? (?:den )?/;
const TIME = /[ t]\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m|z)?$/;
const PERIOD_MARK = /[-/]| (?:bis|to|until) /g;
const UNDATED =
  /^(?:o\. ?[dj]\.?|n\. ?d\.?|ohne (?:datum|jahr)|undatiert|undated|unbekannt|unknown)$/i;
const LONGEST_DATE = 100;

const MONTH_NAMES = Object.values(dateWords).map(({ months }) =>
  months.map(month => month.toLowerCase()),
);

function monthNamed(word: string): number | undefined {
  const start = word.replace(/^(mrz|maerz)$/, 'märz');
  const indexes = MONTH_NAMES.map(names => names.findIndex(name => name.startsWith(start)));
  const index = indexes.find(found => found >= 0);
  return word.length >= 3 && index !== undefined ? index + 1 : undefined;
}

function readWordedPoint(text: string): Result<Point, Fault> {
  const tokens =
    text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|[^\d\s.,/-]+/g) ?? [];
  const [word, ...otherWords] = tokens.filter(token => !/^\d/.test(token));
  const month = word === undefined ? undefined : monthNamed(word);
  const numbers = tokens.filter(token => /^\d/.test(token));
  const years = numbers.filter(token => token.length === 4);
  const days = numbers.filter(token => token.length <= 2);
  if (!month || otherWords.length > 0 || numbers.length === 0) return fail('unknown');
  if (years.length === 0 && days.length <= 2) return fail('ambiguous');
  return years.length === 1 && days.length === numbers.length - 1 && days.length <= 1
    ? succeed([Number(years[0]), month, ...days.map(Number)])
    : fail('unknown');
}

function readPoint(text: string): Result<Point, Fault> {
  if (/\p{L}/u.test(text)) return readWordedPoint(text);
  const digits = text.replace(/ ?([./-]) ?/g, '$1').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = digits.split(/[./-]/).map(Number);
  const [first = 0, second = 0, third = 0] = parts;

  // A spreadsheet shortens 1990.10 to 1990.1, and 2001/02 may be two years.
  const followingYear = /^\d{4}\/\d\d$/.test(digits) && second === (first + 1) % 100;
  if (/^\d{4}\.1$/.test(digits) || (followingYear && second <= 12)) {
    return fail('ambiguous');
  }
  if (/^\d{4}(?:([./-])\d\d?(?:\1\d\d?)?)?$/.test(digits)) return succeed(parts);
  if (/^(?:\d\d?\.\d\d?\.|\d\d?[./-])\d{4}$/.test(digits)) return succeed(parts.reverse());
  if (/^\d\d?([/-])\d\d?\1\d{4}$/.test(digits)) {
    if (first <= 12 && second <= 12 && first !== second) return fail('ambiguous');
    return succeed([third, Math.min(first, second), Math.max(first, second)]);
  }
  return fail(/^\d\d?([./-])\d\d?\1\d\d$/.test(digits) ? 'ambiguous' : 'unknown');
}

/** In "9.-11. Oktober 1989" and "Mai bis Juni 1989" the start leaves out what the end says. */
function readStart(text: string, [year, month, day]: Point): Result<Point, Fault> {
  if (day !== undefined && /^\d\d?\.?$/.test(text))
    return readPoint(`${parseInt(text)}.${month}.${year}`);
  if (/\d{4}/.test(text) || month === undefined) return readPoint(text);
  if (/^\d\d?\. ?\d\d?\.$/.test(text)) return readPoint(`${text}${year}`);
  return readWordedPoint(`${text} ${year}`);
}

function inPackForm(points: Point[]): Result<string, Fault> {
  const text = points
    .map(point => point.map(part => String(part).padStart(2, '0')).join('-'))
    // Archives write an unknown day or month as 00.
    .map(point => point.replace(/(-00)+$/, ''))
    .join('/');
  return parseDate(text) ? succeed(text) : fail('impossible');
}

function readPeriod(text: string): Result<string, Fault> | undefined {
  const decade = /^(\d{3})0(?:er(?: jahre)?|s)$/.exec(text)?.[1];
  if (decade) return inPackForm([[Number(`${decade}0`)], [Number(`${decade}9`)]]);
  const shortEnd = /^((\d\d)\d\d) ?[-/] ?(1[3-9]|[2-9]\d)$/.exec(text);
  if (shortEnd)
    return inPackForm([[Number(shortEnd[1])], [Number(`${shortEnd[2]}${shortEnd[3]}`)]]);

  const period = text.replace(/^(von|vom|from) /, '');
  const readings = [...period.matchAll(PERIOD_MARK)].flatMap(({ 0: mark, index }) => {
    const end = readPoint(period.slice(index + mark.length).trim());
    const start = end.ok ? readStart(period.slice(0, index).trim(), end.value) : end;
    return start.ok && end.ok ? inPackForm([start.value, end.value]) : [];
  });
  const possible = readings.filter(reading => reading.ok);
  return possible.length > 1 ? fail('ambiguous') : (possible[0] ?? readings[0]);
}

function readPointOrPeriod(text: string): Result<string, Fault> {
  if (parseDate(text)) return succeed(text);
  const point = readPoint(text);
  const single = point.ok ? inPackForm([point.value]) : point;
  if (single.ok || single.error === 'ambiguous') return single;
  return readPeriod(text) ?? single;
}

/** Turns a date as archives write it into the pack's form. */
export function readWrittenDate(written: string): Result<string, string> {
  const text = written
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/^\[(.*)\]$/, '$1');
  const bare = text.replace(ABOUT, '').trim().replace(WEEKDAY, '').replace(TIME, '');
  const date = readPointOrPeriod(bare);
  if (!date.ok) return fail(`${quote(written)} ${FAULTS[date.error]}`);
  return succeed(ABOUT.test(text) ? `${date.value}~` : date.value);
}

export const readOptionalDate = (written: string): Result<string | undefined, string> =>
  UNDATED.test(written) ? succeed(undefined) : readWrittenDate(written);
