import { addStop, loadRoutes, saveRoute, useRouteStore } from '../../src/stores/routeStore';
import { useRunStore } from '../../src/stores/runStore';
import { storage } from '../support/device/storage';

// As format 1 wrote them. Every later version must open these.
const ROUTES =
  '{"formatVersion":1,"value":[{"id":"0b9f1c1e-6f0a-4c57-9d53-7d1f6a2c8e41","name":"Größe 🕯️","windowIds":["a","b","c"],"createdAt":"2027-01-05T09:00:00.000Z","updatedAt":"2027-01-06T10:30:00.000Z"}]}';
const RUN =
  '{"formatVersion":1,"value":{"routeId":"0b9f1c1e-6f0a-4c57-9d53-7d1f6a2c8e41","kind":"user","index":1,"state":"paused","name":"Größe 🕯️","windowIds":["a","b","c"]}}';

test('routes and a run of format 1 open whole', async () => {
  storage.items.set('timeWindows.routes', ROUTES).set('timeWindows.run', RUN);
  await loadRoutes();
  expect(useRouteStore.getState().value).toEqual(JSON.parse(ROUTES).value);
  expect(useRunStore.getState().value).toEqual(JSON.parse(RUN).value);
});

test('quick changes to a route all persist', async () => {
  await Promise.all([
    saveRoute({ id: 'walk', name: 'Walk', windowIds: ['a', 'b'] }),
    addStop('walk', 'c'),
    addStop('walk', 'd'),
  ]);
  await loadRoutes();
  expect(useRouteStore.getState().value).toMatchObject([{ windowIds: ['a', 'b', 'c', 'd'] }]);
});
