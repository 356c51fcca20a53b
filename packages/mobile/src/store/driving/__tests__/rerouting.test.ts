import {
  buildPlace,
  buildRoute,
  buildStep,
  toPosition,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import type { Route } from '../../../services/api.generated';
import { preferencesChanged } from '../../preferencesSlice';
import { selectActiveRoute, selectDriveItinerary } from '../driveSlice';
import { changeDriveItinerary, endDrive } from '../driveThunks';
import { selectRerouteFailure } from '../rerouting/reroutingSlice';
import { selectIsOffRoute, selectRouteOffsetM } from '../selectors';

const detour = buildRoute('110,100 5000,100 5000,1000');

const leaveEastward = (app: TestApp) => driveAlong(app, '0,0 0,100 110,100');

const getRouteId = ({ store }: TestApp) =>
  selectActiveRoute(store.getState())?.id;

/** Returns one function per request, which answers it. */
function holdRouteResponses({ server }: TestApp) {
  const responders: ((route: Route) => Promise<void>)[] = [];
  server.respondTo(
    'POST /routes',
    () =>
      new Promise(resolve =>
        responders.push(route => {
          resolve({ routes: [route], warnings: [] });
          return flushPromises();
        })
      )
  );
  return responders;
}

describe('off route', () => {
  test('the new route becomes active', async () => {
    const app = await startTestDrive();
    respondWithRoutes(app, detour);
    await leaveEastward(app);
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('progress starts again from 0 on the new route', async () => {
    const app = await startTestDrive();
    respondWithRoutes(app, detour);
    await leaveEastward(app);
    expect(selectRouteOffsetM(app.store.getState())).toBeCloseTo(0, 0);
  });

  test('the request carries the heading', async () => {
    const app = await startTestDrive();
    await leaveEastward(app);
    expect(app.server.listRequests('POST /routes')).toMatchObject([
      { body: { headingDeg: 90 } },
    ]);
  });

  test('the request holds only the stops still ahead', async () => {
    const app = await startTestDrive({
      route: buildTurnRoute({
        steps: [buildStep('arrive_stop', 50), buildStep('arrive_stop', 800)],
      }),
      stops: [buildPlace('Bakery', '0,50'), buildPlace('School', '0,800')],
    });
    await leaveEastward(app);
    expect(app.server.listRequests('POST /routes')).toMatchObject([
      { body: { stops: [toPosition('0,800')] } },
    ]);
  });

  test('a faster route that needs a missing pass is passed over', async () => {
    const app = await startTestDrive();
    respondWithRoutes(
      app,
      { ...detour, id: 'hov', missingPassTypes: ['hov:UY'] },
      detour
    );
    await leaveEastward(app);
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('the driver is told when every route needs a missing pass', async () => {
    const app = await startTestDrive();
    respondWithRoutes(app, { ...detour, missingPassTypes: ['hov:UY'] });
    await leaveEastward(app);
    expect(selectRerouteFailure(app.store.getState())).toBe('passRequired');
  });

  test('the request carries the driver’s route settings', async () => {
    const app = await startTestDrive();
    const settings = { avoidTolls: true, avoidHighways: true, useHov: false };
    app.store.dispatch(preferencesChanged(settings));
    await leaveEastward(app);
    expect(app.server.listRequests('POST /routes')).toMatchObject([
      { body: settings },
    ]);
  });

  test.each([
    { status: 422, expected: 'noRoute' },
    { status: 503, expected: 'unreachable' },
  ])('a $status is explained as $expected', async ({ status, expected }) => {
    const app = await startTestDrive();
    app.server.respondTo('POST /routes', () => new Failure(status));
    await leaveEastward(app);
    expect(selectRerouteFailure(app.store.getState())).toBe(expected);
  });

  test('no second request is sent while one is pending', async () => {
    const app = await startTestDrive();
    holdRouteResponses(app);
    await driveAlong(app, '0,0 0,100 250,100');
    expect(app.server.listRequests('POST /routes')).toHaveLength(1);
  });

  test('a failed request is retried every 10 s', async () => {
    const app = await startTestDrive();
    app.server.respondTo('POST /routes', () => new Failure(503));
    await leaveEastward(app);
    await driveAlong(app, '120,100 350,100');
    expect(app.server.listRequests('POST /routes')).toHaveLength(3);
  });
});

describe('off route and offline for 60 s', () => {
  const route = buildTurnRoute();
  async function driveOffline() {
    const app = await startTestDrive({ route });
    respondWithRoutes(app, buildRoute('80,1000 5000,1000'));
    await driveAlong(app, '0,0 0,300');
    app.device.isOnline.set(false);
    app.device.spokenTexts.length = 0;
    await driveAlong(app, '80,310 80,900');
    return app;
  }

  test('the route is kept', async () => {
    const app = await driveOffline();
    expect(selectIsOffRoute(app.store.getState())).toBe(true);
    expect(getRouteId(app)).toBe(route.id);
  });

  test('one notice and no maneuver is spoken', async () => {
    expect((await driveOffline()).device.spokenTexts).toEqual(['Rerouting.']);
  });

  test('one request is sent on reconnect', async () => {
    const app = await driveOffline();
    app.device.isOnline.set(true);
    await flushPromises();
    expect(app.server.listRequests('POST /routes')).toHaveLength(1);
  });
});

describe('a late response', () => {
  test('for a new destination is applied after the car has moved on', async () => {
    const app = await startTestDrive();
    const responders = holdRouteResponses(app);
    const route = buildRoute('0,0 0,900');
    void app.store.dispatch(
      changeDriveItinerary({ destination: buildPlace('Gym', '0,900') })
    );
    await driveAlong(app, '0,0 0,50');
    await responders[0]!(route);
    expect(getRouteId(app)).toBe(route.id);
  });

  test('is ignored after a newer one', async () => {
    const app = await startTestDrive();
    const responders = holdRouteResponses(app);
    const newerRoute = buildRoute('110,100 900,100');
    await leaveEastward(app);
    void app.store.dispatch(
      changeDriveItinerary({ destination: buildPlace('Gym', '900,100') })
    );
    await flushPromises();
    await responders[1]!(newerRoute);
    await responders[0]!(detour);
    expect(getRouteId(app)).toBe(newerRoute.id);
  });

  test('is ignored after End, even in the next drive', async () => {
    const app = await startTestDrive();
    const responders = holdRouteResponses(app);
    const route = buildTurnRoute();
    await leaveEastward(app);
    app.store.dispatch(endDrive());
    await startTestDrive({ app, route });
    await responders[0]!(detour);
    expect(getRouteId(app)).toBe(route.id);
  });

  test('is ignored once the car is back on its route', async () => {
    const route = buildTurnRoute();
    const app = await startTestDrive({ route });
    const responders = holdRouteResponses(app);
    await leaveEastward(app);
    await driveAlong(app, '110,100 0,200 0,220');
    await responders[0]!(detour);
    expect(getRouteId(app)).toBe(route.id);
  });
});

test('a stop without a route leaves the drive as it was, with an error', async () => {
  const { store, server } = await startTestDrive();
  server.respondTo('POST /routes', () => new Failure(422, 'no_route'));
  const isChanged = await store.dispatch(
    changeDriveItinerary({ stops: [buildPlace('Island', '0,-9000')] })
  );
  expect(isChanged).toBe(false);
  expect(selectDriveItinerary(store.getState())?.stops).toEqual([]);
  expect(store.getState().toast.current?.tone).toBe('error');
});

test('a stop that needs a missing pass is refused with that reason', async () => {
  const app = await startTestDrive();
  respondWithRoutes(app, { ...detour, missingPassTypes: ['zone:UY'] });
  await app.store.dispatch(
    changeDriveItinerary({ stops: [buildPlace('Old Town', '500,500')] })
  );
  expect(app.store.getState().toast.current?.text).toMatch(/pass/);
});
