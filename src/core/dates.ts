import type { Language } from './language';
import { dateWords } from './texts/dates';

/** A day, a month or a year. */
export interface CalendarPoint {
  year: number;
  month?: number;
  day?: number;
}

export interface HistoricalDate {
  start: CalendarPoint;
  end?: CalendarPoint;
  approximate: boolean;
}

/** Days since 1970-01-01; both ends belong to the span. */
export interface DaySpan {
  first: number;
  last: number;
}

const POINT = /^([12]\d{3})(?:-(\d\d)(?:-(\d\d))?)?$/;
const DAY_MS = 86_400_000;

// UTC throughout: a local Date would move 9 October to the 8th west of Greenwich.
const dayNumber = (year: number, month: number, day: number): number =>
  Date.UTC(year, month - 1, day) / DAY_MS;

function pointSpan({ year, month, day }: CalendarPoint): DaySpan {
  const first = dayNumber(year, month ?? 1, day ?? 1);
  return { first, last: day === undefined ? dayNumber(year, (month ?? 12) + 1, 0) : first };
}

function parsePoint(text: string): CalendarPoint | undefined {
  const match = POINT.exec(text);
  if (!match) return undefined;
  const year = Number(match[1]);
  if (match[2] === undefined) return { year };
  const month = Number(match[2]);
  if (month < 1 || month > 12) return undefined;
  if (match[3] === undefined) return { year, month };
  const day = Number(match[3]);
  const exists = day >= 1 && dayNumber(year, month, day) <= pointSpan({ year, month }).last;
  return exists ? { year, month, day } : undefined;
}

/** Reads the pack's form: an ISO day, month or year, or `start/end`; a trailing `~` means "about". */
export function parseDate(text: string): HistoricalDate | undefined {
  const approximate = text.endsWith('~');
  const points = (approximate ? text.slice(0, -1) : text).split('/').map(parsePoint);
  const [start, end] = points;
  if (!start || points.length > 2) return undefined;
  if (points.length === 1) return { start, approximate };
  return end && pointSpan(start).first <= pointSpan(end).last
    ? { start, end, approximate }
    : undefined;
}

function parseCheckedDate(text: string): HistoricalDate {
  const date = parseDate(text);
  if (!date) throw new RangeError(`"${text}" is not a date in the pack's form`);
  return date;
}

export function dateSpan(text: string): DaySpan {
  const { start, end = start } = parseCheckedDate(text);
  return { first: pointSpan(start).first, last: pointSpan(end).last };
}

export function dayToPoint(day: number): Required<CalendarPoint> {
  const date = new Date(day * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

function formatPoint({ year, month, day }: CalendarPoint, language: Language): string {
  const { months, afterDay } = dateWords[language];
  return [day && `${day}${afterDay}`, month && months[month - 1], year].filter(Boolean).join(' ');
}

/** Shows a date at the precision that it has. */
export function formatDate(text: string, language: Language): string {
  const { start, end, approximate } = parseCheckedDate(text);
  const dash = start.month || end?.month ? ' – ' : '–';
  const shown = (end ? [start, end] : [start])
    .map(point => formatPoint(point, language))
    .join(dash);
  return approximate ? `${dateWords[language].about} ${shown}` : shown;
}
