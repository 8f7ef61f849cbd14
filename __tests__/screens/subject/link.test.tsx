import { fireEvent, screen } from '@testing-library/react-native';
import { formatDate } from '../../../src/core/dates';
import { launchApp, press, restartApp, settle, storedRecord, storeRecord } from '../../support/app';
import { location } from '../../support/device/location';
import { system } from '../../support/device/system';
import { sample, subjectOf, windowNumber } from '../../support/samplePack';

const expectShown = (...texts) =>
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
const subjectById = id => sample.subjects.find(subject => subject.id === id);
const firstParagraph = text => text.split('\n\n')[0];

// Finding by role is too slow to do a hundred times.
async function tap(element) {
  fireEvent.press(element);
  await settle();
}

test.each([
  ['en', 'Read the whole story', 'To window', 'Back'],
  ['de', 'Die ganze Geschichte lesen', 'Zum Zeitfenster', 'Zurück'],
])(
  'in %s, each of the 25 pins leads to its subject and back',
  async (language, read, toWindow, back) => {
    system.languageCodes = [language];
    await launchApp();
    expect(sample.windows).toHaveLength(25);

    for (const window of sample.windows) {
      const subject = subjectOf(window);
      const date = formatDate(subject.date, language);
      await tap(await screen.findByTestId(`pin-${window.id}`));
      expectShown(
        date,
        ...[subject.title, window.summary, window.whyHere, subject.significance].map(
          text => text[language],
        ),
      );

      await tap(screen.getByLabelText(read));
      expectShown(
        date,
        firstParagraph(subject.story[language]),
        ...subject.facts.map(fact => fact.text[language]),
      );

      await tap(screen.getByLabelText(`${toWindow} ${window.number}`));
      expectShown(window.summary[language]);
      await tap(screen.getByLabelText(back));
    }
  },
);

test('an event links to its background, the background to its events, and each to its window', async () => {
  const event = subjectById('september-4');
  const aspect = subjectById(event.backgroundIds[0]);
  await launchApp(`/subject/${event.id}`);
  await press(new RegExp(`^${aspect.title.en}, Background`));
  expectShown('What it was like', firstParagraph(aspect.story.en), event.title.en);

  await press(/^To window/);
  expectShown(sample.windows.find(window => window.subjectId === aspect.id).summary.en);
});

test('a fact’s reference opens its address', async () => {
  await launchApp('/subject/uprising-1953');
  await tap(screen.getAllByRole('link')[0]);
  expect(system.openedUrls).toEqual([
    subjectById('uprising-1953').facts[0].reference.split(' ')[0],
  ]);
});

test('Before and After lead through 9 October in order, with distances once they are known', async () => {
  location.moveTo(windowNumber(1));
  await launchApp('/window/october-9');
  expect(await screen.findByLabelText(/^Before, Window 4, .*, 640 m away/)).toBeOnTheScreen();
  await press(/^After, Window 14, /);
  await press(/^Before, Window 1, /);
  expectShown(windowNumber(1).summary.en);

  location.permission = 'denied';
  await restartApp('/window/stasi-surveillance');
  expect(screen.queryByLabelText(/^Before/)).toBeNull();
  expect(screen.queryByText(/away/)).toBeNull();
  await press('Show all in order');
  expect(screen.getAllByLabelText(/^Window \d+, /)).toHaveLength(25);
});

test('Window Detail gives the earlier name and the themes, and its visit shows on the timeline', async () => {
  const window =
    sample.windows.find(({ placeThen, themeIds }) => placeThen && themeIds.length > 1) ??
    windowNumber(2);
  storeRecord('visits', [
    { windowId: 'decay', visitedAt: '2027-01-06T10:00:00.000Z', method: 'arrival' },
  ]);
  await launchApp(`/window/${window.id}`);
  const themes = sample.themes.filter(theme => window.themeIds.includes(theme.id));
  expectShown(`Known then as: ${window.placeThen.en}`, ...themes.map(theme => theme.name.en));

  const marked = () => screen.getAllByTestId(/^mark-.*-visited$/).map(mark => mark.props.testID);
  await press('Visited', 'checkbox');
  expect(storedRecord('visits')[1]).toMatchObject({ windowId: window.id, method: 'manual' });
  expect(marked()).toEqual([`mark-${window.subjectId}-visited`, 'mark-decay-visited']);
  await press('Visited', 'checkbox');
  expect(marked()).toEqual(['mark-decay-visited']);
});
