import {
  buildPlace,
  buildRoute,
  toPosition,
} from '../../../../dev/fixtures/drawnRoutes';
import { buildPoi } from '../../../../dev/fixtures/pois';
import {
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  dispatchAndFlush,
  startWithPlan,
} from '../../../../dev/testing/planningActions';
import { flushPromises } from '../../../../dev/testing/startTestApp';
import { selectIsDriving } from '../../driving/driveSlice';
import { tripSummaryDismissed } from '../../driving/guidanceSlice';
import { manualPositionSet } from '../../driving/locationSlice';
import { stopsChanged } from '../../planning/planSlice';
import {
  addPoiAsStop,
  driveToParking,
  selectTripItinerary,
  selectTripOffsetM,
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

test.each([
  { trip: 'a drive', startApp: startTestDrive },
  { trip: 'a plan', startApp: startWithPlan },
])('a POI replaces the destination of $trip', async ({ startApp }) => {
  const { store } = await startApp();

  await store.dispatch(setPoiAsDestination(STATION));

  expect(selectTripItinerary(store.getState()).destination?.name).toBe(
    'Station'
  );
});

test('during a drive, POIs are searched from the car’s offset', async () => {
  const app = await startTestDrive();

  await driveAlong(app, '0,0 0,100');

  expect(selectTripOffsetM(app.store.getState())).toBeCloseTo(100, 0);
});

test('a drive keeps its stops when no route to the new one arrives', async () => {
  const { store, server } = await startTestDrive();
  server.respondTo('POST /routes', () => new Failure());

  expect(await store.dispatch(addPoiAsStop(STATION))).toBe(false);
  expect(selectTripItinerary(store.getState()).stops).toEqual([]);
});

describe('a drive to parking', () => {
  const LOT = buildPoi('Lot', toPosition('0,400'));

  async function arriveAtDestination() {
    const app = await startTestDrive({ route: buildRoute('0,0 0,100') });
    await driveAlong(app, '0,0 0,100');
    return app;
  }

  test('starts from the arrival summary', async () => {
    const { store } = await arriveAtDestination();

    await store.dispatch(driveToParking(LOT));

    expect(selectTripItinerary(store.getState()).destination?.name).toBe('Lot');
  });

  test('does not start if the summary closes during its request', async () => {
    const { store } = await arriveAtDestination();

    const request = store.dispatch(driveToParking(LOT));
    store.dispatch(tripSummaryDismissed());
    await request;

    expect(selectIsDriving(store.getState())).toBe(false);
  });

  test('does not start from a manual start point', async () => {
    const { device, store } = await arriveAtDestination();
    store.dispatch(manualPositionSet(buildPlace('Hotel', '0,0')));
    device.changeLocationPermission('denied');
    await flushPromises();

    await store.dispatch(driveToParking(LOT));

    expect(selectIsDriving(store.getState())).toBe(false);
  });
});
