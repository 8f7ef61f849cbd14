import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, press, settle } from '../../support/app';
import { sample, windowNumber } from '../../support/samplePack';

const shownIds = () => screen.queryAllByTestId(/^source-/).map(tile => tile.props.testID.slice(7));
const idsOf = sources => sources.map(source => source.id);
const at = window => sample.sources.filter(source => source.windowIds.includes(window.id));
const expectCount = (count: number) =>
  expect(screen.getByText(count === 1 ? '1 source' : `${count} sources`)).toBeOnTheScreen();

async function choose(filter: string, option: string | RegExp) {
  await press(new RegExp(`^${filter}: `));
  await press(option, 'radio');
}

async function search(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search sources'), text);
  await settle();
}

test('acceptance 10: filtering by film and window 5 shows only the films of window 5', async () => {
  const films = at(windowNumber(5)).filter(source => source.type === 'film');
  expect(films.length).toBeGreaterThan(0);
  await launchApp('/sources');
  expectCount(sample.sources.length);
  expect(shownIds().length).toBeLessThan(40);

  await choose('Type', 'Film');
  await choose('Window', /^Window 5,/);
  expect(shownIds().sort()).toEqual(idsOf(films).sort());
  expectCount(films.length);

  await press(new RegExp(`^Film, ${films[0].title.en}`));
  expect(screen.getByText(films[0].caption.en)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Window: Window 5' })).toBeOnTheScreen();
});

test('the theme and the search combine, and an empty result leads back to all', async () => {
  const [theme] = sample.themes;
  const ofTheme = sample.windows.filter(window => window.themeIds.includes(theme.id));
  await launchApp('/sources');
  await choose('Theme', theme.name.en);
  expectCount(new Set(ofTheme.flatMap(at)).size);

  await search('no such words');
  expect(screen.getByText('No source matches')).toBeOnTheScreen();
  await press('Clear filters');
  expectCount(sample.sources.length);
  expect(screen.getByLabelText('Search sources')).toHaveDisplayValue('');

  const pleisse = sample.sources.filter(({ title, caption }) =>
    /Plei(ß|ss)e/i.test(JSON.stringify([title, caption])),
  );
  expect(pleisse.length).toBeGreaterThan(0);
  await search('pleisse');
  expectCount(pleisse.length);
});

test("a window's Sources button opens the grid with that window chosen", async () => {
  const window = windowNumber(3);
  await launchApp(`/window/${window.id}`);
  await press(/^Sources/);
  expectCount(at(window).length);
  expect(idsOf(at(window))).toEqual(expect.arrayContaining(shownIds()));
  await choose('Window', 'All');
  expectCount(sample.sources.length);
});

test.each(['/window/gone/sources', '/source/gone', '/audio/gone'])(
  '%s is not in the tour',
  async path => {
    await launchApp(path);
    expect(screen.getByText('Not in this tour')).toBeOnTheScreen();
  },
);
