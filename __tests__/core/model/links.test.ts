import fc from 'fast-check';
import { findLinkProblems } from '../../../src/core/model/links';

const sound = () => ({
  windows: ['march', 'prayers'].map((id, index) => ({
    id: `at-${id}`,
    number: index + 1,
    subjectId: id,
    eventDate: ['1989-10-09', '1982/1989'][index],
    themeIds: ['protest'],
    audioId: 'intro',
    overlayIds: [`view-${id}`],
  })),
  subjects: [
    { id: 'march', kind: 'event', date: '1989-10-09', backgroundIds: ['prayers'] },
    { id: 'prayers', kind: 'aspect', date: '1982/1989', backgroundIds: [] },
  ],
  overlays: ['march', 'prayers'].map(id => ({ id: `view-${id}`, windowId: `at-${id}` })),
  sources: [{ id: 'leaflet', windowIds: ['at-march'] }],
  themes: [{ id: 'protest', routeWindowIds: ['at-prayers', 'at-march'] }],
  tracks: [{ id: 'intro' }],
});

test('a sound pack has no problem, in whatever order its rows stand', () => {
  const shuffled = Object.entries(sound()).map(([table, rows]) => [
    table,
    fc.shuffledSubarray(rows, { minLength: rows.length }),
  ]);
  fc.assert(
    fc.property(fc.record(Object.fromEntries(shuffled)), content => {
      expect(findLinkProblems(content)).toEqual([]);
    }),
  );
});

test.each([
  ['windows', 1, 'number', 1, 'an earlier row has the number "1"'],
  ['windows', 0, 'eventDate', '1989', `"1989" differs from its subject's date, "1989-10-09"`],
  ['windows', 0, 'themeIds', ['protest', 'x'], 'there is no theme "x"'],
  ['windows', 0, 'themeIds', ['protest', 'protest'], 'names "protest" twice'],
  ['windows', 1, 'audioId', 'x', 'there is no track "x"'],
  ['windows', 0, 'overlayIds', ['x'], 'there is no overlay "x"'],
  ['windows', 0, 'overlayIds', ['view-prayers'], 'belongs to the window "at-prayers"'],
  ['subjects', 0, 'backgroundIds', ['march'], '"march" is an event'],
  ['subjects', 0, 'backgroundIds', ['constructor'], 'there is no subject "constructor"'],
  ['subjects', 1, 'backgroundIds', ['prayers'], 'only an event has backgrounds'],
  ['overlays', 1, 'windowId', 'x', 'there is no window "x"'],
  ['sources', 0, 'windowIds', ['x'], 'there is no window "x"'],
  ['themes', 0, 'routeWindowIds', ['x'], 'there is no window "x"'],
])('%s[%i].%s = %j is the one problem', (table, row, field, value, message) => {
  const content = sound();
  content[table][row][field] = value;
  expect(findLinkProblems(content)).toMatchObject([
    { table, row, field, message: expect.stringContaining(message) },
  ]);
});

test('an unknown subject also leaves the real one without a window', () => {
  const content = sound();
  content.windows[0].subjectId = 'x';
  expect(findLinkProblems(content)).toMatchObject([
    { table: 'windows', row: 0, field: 'subjectId', message: 'there is no subject "x"' },
    { table: 'subjects', row: 0, field: 'id', message: 'no window has the subject "march"' },
  ]);
});

test.each(Object.keys(sound()))('a doubled id in %s names the later row', table => {
  const content = sound();
  const row = content[table].push({ id: content[table][0].id }) - 1;
  expect(findLinkProblems(content)).toMatchObject([{ table, row, field: 'id' }]);
});
