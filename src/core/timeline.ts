import { dateSpan, dayToPoint } from './dates';
import type { Subject } from './model/content';

/** A year with this many marks gets its months named too. */
const BUSY_YEAR_MARKS = 6;

/** Positions run from 0 to 1. An event has `from` equal to `to`. */
export interface TimelineEntry {
  subject: Subject;
  from: number;
  to: number;
}

/** The stretch of the axis that holds a year's or a month's marks. */
export interface AxisStretch {
  year: number;
  month?: number;
  from: number;
  to: number;
}

export interface Timeline {
  /** By first day; subjects of one day keep their table's order. */
  entries: TimelineEntry[];
  years: AxisStretch[];
  months: AxisStretch[];
}

function stretches(points: Pick<AxisStretch, 'year' | 'month'>[]): AxisStretch[] {
  const found: AxisStretch[] = [];
  points.forEach((point, index) => {
    const last = found[found.length - 1];
    const to = (index + 1) / points.length;
    if (last?.year === point.year && last.month === point.month) last.to = to;
    else found.push({ ...point, from: index / points.length, to });
  });
  return found;
}

/**
 * Gives every event, and each end of every aspect, the same room. On a true scale, the weeks that
 * matter most would shrink to a dot among the decades.
 */
export function layOutTimeline(subjects: Subject[]): Timeline {
  const marks = subjects
    .flatMap(subject => {
      const { first, last } = dateSpan(subject.date);
      return (subject.kind === 'event' ? [first] : [first, last]).map(day => ({ subject, day }));
    })
    .sort((a, b) => a.day - b.day);

  const entries = new Map<Subject, TimelineEntry>();
  marks.forEach(({ subject }, index) => {
    const at = (index + 0.5) / marks.length;
    entries.set(subject, { subject, from: entries.get(subject)?.from ?? at, to: at });
  });

  const points = marks.map(({ day }) => dayToPoint(day));
  const isBusy = (year: number): boolean =>
    points.filter(point => point.year === year).length >= BUSY_YEAR_MARKS;
  return {
    entries: [...entries.values()],
    years: stretches(points.map(({ year }) => ({ year }))),
    months: stretches(points.map(({ year, month }) => ({ year, month }))).filter(({ year }) =>
      isBusy(year),
    ),
  };
}

/** The stretches whose labels, each `labelWidth` long from its start, fit. Longer stretches go first. */
export function labelled(candidates: AxisStretch[], labelWidth: number): AxisStretch[] {
  const chosen: AxisStretch[] = [];
  // Rounded, so that equal stretches keep their order.
  const length = ({ from, to }: AxisStretch): number => Math.round((to - from) * 1e6);
  for (const stretch of [...candidates].sort((a, b) => length(b) - length(a))) {
    const fits = stretch.from + labelWidth <= 1.01;
    if (fits && chosen.every(other => Math.abs(other.from - stretch.from) >= labelWidth))
      chosen.push(stretch);
  }
  return chosen.sort((a, b) => a.from - b.from);
}
