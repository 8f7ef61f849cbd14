import fc from 'fast-check';
import { dateSpan } from '../../src/core/dates';
import { labelled, layOutTimeline } from '../../src/core/timeline';
import { sample } from '../support/samplePack';

const { entries, years, months } = layOutTimeline(sample.subjects);
const at = id => entries.find(entry => entry.subject.id === id).from;

test('autumn 1989 gets over a third of a tour that spans 1952 to 1990', () => {
  expect([years[0].year, years.at(-1).year]).toEqual([1952, 1990]);
  expect(at('runde-ecke') - at('september-4')).toBeGreaterThan(1 / 3);
  expect(labelled(months, 26 / 246).map(stretch => stretch.month)).toContain(10);
  expect(labelled(years, 34 / 246).map(stretch => stretch.year)).toEqual(
    expect.arrayContaining([1952, 1989, 1990]),
  );
});

test('the three events of 9 October stand apart, in the order of their table', () => {
  const ofThatDay = entries.filter(entry => entry.subject.date === '1989-10-09');
  expect(ofThatDay.map(entry => entry.subject.id)).toEqual([
    'appeal-of-six',
    'october-9',
    'tower-film',
  ]);
  expect(new Set(ofThatDay.map(entry => entry.from)).size).toBe(3);
});

test('any subjects come out in order of time, events as points and aspects as spans', () => {
  const date = fc.constantFrom(
    '1953-06-17',
    '1988~',
    '1989',
    '1989-10',
    '1989-10-09',
    '1982-09/1989',
    '1985/1990',
  );
  fc.assert(
    fc.property(
      fc.array(fc.record({ kind: fc.constantFrom('event', 'aspect'), date }), { minLength: 1 }),
      subjects => {
        const timeline = layOutTimeline(subjects);
        const sorted = [...subjects].sort(
          (a, b) => dateSpan(a.date).first - dateSpan(b.date).first,
        );
        timeline.entries.forEach(({ subject, from, to }, index) => {
          expect(subject).toBe(sorted[index]);
          expect(from > 0 && to < 1 && (subject.kind === 'event' ? from === to : from < to)).toBe(
            true,
          );
        });
        const starts = labelled(timeline.years, 0.2).map(stretch => stretch.from);
        starts
          .slice(1)
          .forEach((start, index) => expect(start - starts[index]).toBeGreaterThanOrEqual(0.2));
      },
    ),
  );
});
