import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp, restartApp, storedRecord, storeRecord } from '../../support/app';
import { location } from '../../support/device/location';
import { storage } from '../../support/device/storage';
import { idsOf, runOf, userRoute } from '../../support/routeRecords';
import { liftFinger, prepareRouteTests, tap, wait, windowRow } from '../../support/routeScreens';
import { sample, windowNumber } from '../../support/samplePack';

prepareRouteTests();

const walk = userRoute('Walk', idsOf(1, 2, 3, 4));
const visitedIds = () => (storedRecord('visits') ?? []).map(visit => visit.windowId);

function expectRunAt(progress, ...currentAndNext) {
  expect(screen.getByText(progress)).toBeOnTheScreen();
  const rows = screen.getAllByLabelText(/^Window \d+,/);
  expect(rows).toHaveLength(currentAndNext.length);
  rows.forEach((row, index) => expect(row).toHaveAccessibleName(windowRow(currentAndNext[index])));
}

async function launchRun(index, path = '/routes/run') {
  storeRecord('routes', [walk]);
  storeRecord('run', runOf(walk, index));
  await launchApp(path);
}

test('acceptance 12: a theme route starts at its first stop, and Next advances', async () => {
  const theme = sample.themes.find(({ name }) => name.en === 'Propaganda and Protest');
  const ids = theme.routeWindowIds;
  const [first, second, third] = ids.map(id => sample.windows.find(w => w.id === id).number);
  await launchApp('/routes');
  await tap('Start: Propaganda and Protest');
  expectRunAt(`1/${ids.length}`, first, second);

  await tap('Next');
  expectRunAt(`2/${ids.length}`, second, third);
  expect(storedRecord('visits')).toMatchObject([{ windowId: ids[0], method: 'manual' }]);
  expect(storedRecord('run')).toMatchObject({
    routeId: theme.id,
    kind: 'theme',
    index: 1,
    state: 'active',
  });
});

test('a double tap is one step, a failed save none, Skip marks nothing, and the run ends', async () => {
  await launchRun(0);
  fireEvent.press(screen.getByLabelText('Next'));
  await tap('Next');
  await wait(200);
  await tap('Next');
  expectRunAt('2/4', 2, 3);
  expect(visitedIds()).toEqual(idsOf(1));

  await liftFinger();
  storage.failWrites = true;
  await tap('Next');
  expectRunAt('2/4', 2, 3);
  storage.failWrites = false;

  for (const step of ['Skip', 'Skip', 'Next']) {
    await liftFinger();
    await tap(step);
  }
  expect(visitedIds()).toEqual(idsOf(1, 4));
  expect(screen.getByText('Stops visited: 2 of 4')).toBeOnTheScreen();
  expect(storedRecord('run').state).toBe('finished');

  await tap('Go to the routes');
  expect(screen.queryByLabelText('Resume')).toBeNull();
  await tap('Start: Walk');
  expectRunAt('1/4', 1, 2);
});

test('a paused run watches nothing; resumed after a restart, arriving marks the stop', async () => {
  await launchRun(1);
  await tap('Pause');
  act(() => location.moveTo(windowNumber(2)));
  await wait(6000);
  expect(location.watches.size).toBe(0);
  expect(visitedIds()).toEqual([]);

  await restartApp('/routes');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await tap('Resume');
  await wait(6000);
  expect(screen.getByText('Open AR view?')).toBeOnTheScreen();
  expect(storedRecord('visits')).toMatchObject([{ windowId: idsOf(2)[0], method: 'arrival' }]);
  expect(storedRecord('run')).toMatchObject({ index: 1, state: 'active' });
});

test('without location, a run says so and still goes on', async () => {
  location.permission = 'denied';
  await launchRun(0);
  expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();
  await tap('Next');
  expectRunAt('2/4', 2, 3);
});

test('a run stays at its stop while its route is edited and deleted', async () => {
  await launchRun(1, '/routes');
  await tap('Edit: Walk');
  await tap(windowRow(2));
  await tap(windowRow(3));
  await tap(windowRow(5));
  await tap('Save');
  await tap('Resume');
  expectRunAt('2/4', 2, 4);

  await tap('Back');
  await tap('Delete: Walk');
  await tap('Delete');
  await restartApp('/routes/run');
  expect(screen.getByText('Walk')).toBeOnTheScreen();
  expectRunAt('2/4', 2, 4);
});

test('a run stays at its stop when the pack lacks windows around it', async () => {
  const older = userRoute('Older', ['gone', ...idsOf(1, 2), 'lost', ...idsOf(3)]);
  storeRecord('routes', [older]);
  storeRecord('run', runOf(older, 2));
  await launchApp('/routes/run');
  expectRunAt('2/3', 2, 3);
  expect(screen.getByText('2 stops removed')).toBeOnTheScreen();
  await tap('Next');
  expectRunAt('3/3', 3);
});

test('replacing or ending an unfinished run asks first', async () => {
  const start = `Start: ${sample.themes[0].name.en}`;
  await launchRun(2, '/routes');
  await tap(start);
  await tap('Cancel');
  expect(storedRecord('run')).toEqual(runOf(walk, 2));

  await liftFinger();
  await tap(start);
  await tap('Start this route');
  expect(storedRecord('run')).toMatchObject({ routeId: sample.themes[0].id, index: 0 });

  await tap('End walk');
  await tap('End');
  expect(storedRecord('run')).toBeNull();
  await restartApp('/routes/run');
  expect(screen.getByText('No walk under way')).toBeOnTheScreen();
  await tap('Go to the routes');
  expect(screen.getByLabelText('Routes')).toBeSelected();
});
