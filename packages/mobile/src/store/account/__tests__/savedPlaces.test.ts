import { buildPlace } from '../../../../dev/fixtures/drawnRoutes';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  HOME,
  restartApp,
  startSignedInApp,
} from '../../../../dev/testing/sessionActions';
import { selectSavedPlaces } from '../savedPlacesSlice';
import { savePlace } from '../savePlace';

const GYM = { ...buildPlace('Gym', '0,500'), address: 'Main Street 1' };

test('saved places are available after an offline restart', async () => {
  const app = await startSignedInApp();
  app.device.isOnline.set(false);

  const { store } = await restartApp(app);

  expect(selectSavedPlaces(store.getState())).toEqual([HOME]);
});

test.each([
  { kind: 'custom', label: 'Gym', address: 'Main Street 1' },
  { kind: 'work', label: 'Work', address: 'Gym' },
] as const)('a $kind place is saved as $label', async expected => {
  const { server, store } = await startSignedInApp();

  await store.dispatch(savePlace(GYM, expected.kind));

  expect(server.listRequests('POST /places')).toMatchObject([
    { body: expected },
  ]);
});

test('a failed save shows an error', async () => {
  const { server, store } = await startSignedInApp();
  server.respondTo('POST /places', () => new Failure());

  const isSaved = await store.dispatch(savePlace(GYM, 'custom'));

  expect(isSaved).toBe(false);
  expect(store.getState().toast.current?.tone).toBe('error');
});
