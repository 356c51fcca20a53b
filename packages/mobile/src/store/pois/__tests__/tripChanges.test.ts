import { buildPlace, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import { buildPoi } from '../../../../dev/fixtures/pois';
import { startTestDrive } from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  dispatchAndFlush,
  startWithPlan,
} from '../../../../dev/testing/planningActions';
import { stopsChanged } from '../../planning/planSlice';
import {
  addPoiAsStop,
  selectTripItinerary,
  setPoiAsDestination,
} from '../tripChanges';

const STATION = buildPoi('Station', toPosition('50,1500'));

test('a stop is inserted where the route passes it', async () => {
  const app = await startWithPlan();
  await dispatchAndFlush(
    app,
    stopsChanged([
      buildPlace('Bakery', '0,500'),
      buildPlace('School', '0,2500'),
    ])
  );

  await app.store.dispatch(addPoiAsStop(STATION));

  const { stops } = selectTripItinerary(app.store.getState());
  expect(stops.map(({ name }) => name)).toEqual([
    'Bakery',
    'Station',
    'School',
  ]);
});

test('a POI replaces the destination of a drive', async () => {
  const { store } = await startTestDrive();

  await store.dispatch(setPoiAsDestination(STATION));

  expect(selectTripItinerary(store.getState()).destination?.name).toBe(
    'Station'
  );
});

test('a drive keeps its stops when no route to the new one arrives', async () => {
  const { store, server } = await startTestDrive();
  server.respondTo('POST /routes', () => new Failure());

  expect(await store.dispatch(addPoiAsStop(STATION))).toBe(false);
  expect(selectTripItinerary(store.getState()).stops).toEqual([]);
});
