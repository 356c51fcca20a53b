import { createSimulatedCarDisplay } from '../../../../dev/device/simulatedCarDisplay';
import {
  buildHazard,
  buildPlace,
  buildRoute,
  buildStep,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  respondToRefresh,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import type { SavedPlace } from '../../../services/api.generated';
import { savedPlacesReceived } from '../../account/savedPlacesSlice';
import { selectActiveRoute } from '../../driving/driveSlice';
import { checkGpsSignal } from '../../driving/effects/guidance';
import { recentPlaceAdded } from '../../planning/recentPlacesSlice';
import { preferencesChanged } from '../../preferencesSlice';

const OFFICE = buildPlace('Office', '5000,1000');
const HAZARD_ROUTE = buildTurnRoute({
  hazards: [buildHazard('speed_bump', 600)],
});

async function startConnectedApp() {
  const car = createSimulatedCarDisplay();
  const app = await startTestApp({ adapters: { carDisplay: car } });
  car.emitEvent({ type: 'connected' });
  await driveAlong(app, '0,-20 0,0');

  async function chooseDestination(destination = OFFICE): Promise<void> {
    car.emitEvent({ type: 'destinationChosen', destination });
    await flushPromises();
  }
  return { app, car, chooseDestination };
}

describe('a destination chosen in the car', () => {
  test('skips a faster route that needs a missing pass', async () => {
    const { app, chooseDestination } = await startConnectedApp();
    const allowedRoute = buildTurnRoute();
    respondWithRoutes(
      app,
      buildTurnRoute({ missingPassTypes: ['hov:UY'] }),
      allowedRoute
    );
    await chooseDestination();
    expect(selectActiveRoute(app.store.getState())?.id).toBe(allowedRoute.id);
  });

  test('that cannot be routed shows an alert and keeps the current drive', async () => {
    const { app, car, chooseDestination } = await startConnectedApp();
    await startTestDrive({ app });
    app.server.respondTo('POST /routes', () => new Failure());
    await chooseDestination(buildPlace('Beach', '0,9000'));
    expect(car.alerts).toMatchObject([{ title: 'Couldn’t start the drive' }]);
    expect(car.content?.drive?.destination.name).toBe('Office');
  });

  test('without location permission says that location is off', async () => {
    const { app, car, chooseDestination } = await startConnectedApp();
    app.device.changeLocationPermission('denied');
    await flushPromises();
    await chooseDestination();
    expect(car.alerts).toMatchObject([{ body: 'Location is off' }]);
  });

  test('again does not share the response of its earlier request', async () => {
    const { app, chooseDestination } = await startConnectedApp();
    app.server.respondTo('POST /routes', () => new Promise(() => {}));
    await chooseDestination();
    const route = buildTurnRoute();
    respondWithRoutes(app, route);
    await chooseDestination();
    expect(selectActiveRoute(app.store.getState())?.id).toBe(route.id);
  });

  test('is not replaced by the late response for an earlier one', async () => {
    const { app, car, chooseDestination } = await startConnectedApp();
    let sendLateResponse: ((response: unknown) => void) | undefined;
    app.server.respondTo(
      'POST /routes',
      () => new Promise(resolve => (sendLateResponse = resolve))
    );
    await chooseDestination(buildPlace('Beach', '0,9000'));
    respondWithRoutes(app, buildTurnRoute());
    await chooseDestination();
    sendLateResponse?.({ routes: [buildTurnRoute()], warnings: [] });
    await flushPromises();
    expect(car.content?.drive?.destination.name).toBe('Office');
  });
});

test('a saved place is not repeated among the recent ones', async () => {
  const { app, car } = await startConnectedApp();
  const { lat, lng } = OFFICE;
  app.store.dispatch(recentPlaceAdded(OFFICE));
  app.store.dispatch(
    savedPlacesReceived([
      { kind: 'work', label: 'Work', lat, lng } as SavedPlace,
      { kind: 'home', label: 'Home', lat: 0, lng: 0 } as SavedPlace,
    ])
  );
  expect(car.content?.savedPlaces).toHaveLength(2);
  expect(car.content?.recentPlaces).toEqual([]);
});

test('distances follow the units setting', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app });
  app.store.dispatch(preferencesChanged({ units: 'imperial' }));
  expect(car.content?.drive?.estimate.distance).toEqual({
    value: 3.7,
    unit: 'mi',
  });
});

test('off route, the stale maneuver is withdrawn', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app });
  app.server.respondTo('POST /routes', () => new Failure());
  await driveAlong(app, '0,0 0,100 -250,100');
  expect(car.content?.drive?.guidance).toEqual({ status: 'offRoute' });
});

test('a hazard ahead is shown once', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app, route: HAZARD_ROUTE });
  await driveAlong(app, '0,0 0,300');
  expect(car.alerts).toMatchObject([
    { title: expect.stringContaining('Speed bump in') },
  ]);
});

test.each([
  { isClosed: false, expected: { action: { label: 'Undo' } } },
  { isClosed: true, expected: { title: 'Road closed ahead' } },
])(
  'a new route from a refresh with isClosed $isClosed shows its alert',
  async ({ isClosed, expected }) => {
    const { app, car } = await startConnectedApp();
    await startTestDrive({ app });
    respondToRefresh(app, { isClosed }, buildTurnRoute({ durationS: 300 }));
    app.device.timeMs += 120_000;
    await driveAlong(app, '0,0 0,10');
    expect(car.alerts).toMatchObject([expected]);
  }
);

test('with the car display off, the car gets no content and no alert', async () => {
  const { app, car } = await startConnectedApp();
  app.store.dispatch(preferencesChanged({ carDisplay: false }));
  await startTestDrive({ app, route: HAZARD_ROUTE });
  await driveAlong(app, '0,0 0,300');
  expect(car).toMatchObject({ content: null, alerts: [] });
});

test('End in the car ends the drive', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app });
  car.emitEvent({ type: 'endRequested' });
  expect(selectActiveRoute(app.store.getState())).toBeNull();
});

test('a disconnected car is no longer updated', async () => {
  const { app, car } = await startConnectedApp();
  car.emitEvent({ type: 'disconnected' });
  await startTestDrive({ app });
  expect(car.content?.drive).toBeNull();
});

test.each([
  {
    setting: 'in a tunnel',
    tunnels: [{ startM: 100, endM: 1100 }],
    expected: 'onRoute',
  },
  { setting: 'on an open road', tunnels: [], expected: 'gpsLost' },
])(
  'without GPS $setting, the maneuver card is $expected',
  async ({ tunnels, expected }) => {
    const { app, car } = await startConnectedApp();
    await startTestDrive({ app, route: buildTurnRoute({ tunnels }) });
    await driveAlong(app, '0,0 0,100', 20);
    app.store.dispatch(checkGpsSignal(10_000));
    expect(car.content?.drive?.guidance.status).toBe(expected);
  }
);

test('with the location setting off, the maneuver card says so', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app });
  app.device.isLocationEnabled.set(false);
  expect(car.content?.drive?.guidance).toEqual({ status: 'locationOff' });
});

test('a maneuver right after the next one is shown with it', async () => {
  const { app, car } = await startConnectedApp();
  const steps = [buildStep('right', 1000), buildStep('left', 1050)];
  await startTestDrive({ app, route: buildTurnRoute({ steps }) });
  await driveAlong(app, '0,0 0,100');
  expect(car.content?.drive?.guidance).toMatchObject({
    followUp: { step: { maneuver: 'left' } },
  });
});

test('the arrival shows an alert that names the destination', async () => {
  const { app, car } = await startConnectedApp();
  await startTestDrive({ app, route: buildRoute('0,0 0,500') });
  await driveAlong(app, '0,0 0,500');
  expect(car.alerts).toEqual([{ title: 'You’ve arrived', body: 'Office' }]);
});
