import type { Subject } from './model/content';
import { lookUp, type Stop, type Tour } from './tour';

export function stopsOf(tour: Tour, subject: Subject): Stop[] {
  return tour.stops.filter(stop => stop.subject === subject);
}

/** Every window, in the order of its subject in time. */
export function stopsInTime(tour: Tour): Stop[] {
  return tour.timeline.entries.flatMap(({ subject }) => stopsOf(tour, subject));
}

/** The aspects behind an event, or the events in front of an aspect. */
export function relatedSubjects(tour: Tour, subject: Subject): Subject[] {
  if (subject.kind === 'event') return lookUp(tour.subjectById, subject.backgroundIds);
  return tour.timeline.entries
    .map(entry => entry.subject)
    .filter(event => event.backgroundIds.includes(subject.id));
}

/** A window of the subject just before this one in time, and of the one just after. */
export function neighbours(tour: Tour, subject: Subject): { before?: Stop; after?: Stop } {
  const { entries } = tour.timeline;
  const index = entries.findIndex(entry => entry.subject === subject);
  const stopAt = (at: number): Stop | undefined =>
    tour.stops.find(stop => stop.subject === entries[at]?.subject);
  return { before: stopAt(index - 1), after: stopAt(index + 1) };
}
