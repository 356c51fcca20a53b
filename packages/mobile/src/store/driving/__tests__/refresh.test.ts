import {
  buildPlace,
  buildRoute,
  toPosition,
} from '../../../../dev/fixtures/drawnRoutes';
import { buildReport } from '../../../../dev/fixtures/reports';
import {
  buildTurnRoute,
  driveAlong,
  emitFixes,
  respondToRefresh,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { listParkedFixes } from '../../../../dev/fixtures/drawnFixes';
import {
  flushPromises,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import type { Report } from '../../../services/api.generated';
import { reportReceived } from '../../alerts/live/reportsSlice';
import { selectActiveRoute } from '../driveSlice';
import { changeDriveItinerary } from '../driveThunks';
import { selectRouteNotice } from '../rerouting/reroutingSlice';
import { undoFasterRoute } from '../rerouting/reroutingThunks';
import { selectRemainingDurationS } from '../selectors';

const route = buildTurnRoute();

const buildSouthernRoute = (durationS: number) =>
  buildRoute('0,0 5000,0 5000,1000', { durationS });

const getRouteId = ({ store }: TestApp) =>
  selectActiveRoute(store.getState())?.id;

async function waitAtOrigin(app: TestApp, seconds = 120) {
  app.device.timeMs += (seconds - 1) * 1000;
  await emitFixes(app, listParkedFixes('0,0', 1));
}

test('the route is refreshed every 2 minutes', async () => {
  const app = await startTestDrive();
  const requestCounts = [];
  for (const seconds of [119, 1, 119, 1]) {
    await waitAtOrigin(app, seconds);
    requestCounts.push(
      app.server.listRequests('POST /routes/*/refresh').length
    );
  }
  expect(requestCounts).toEqual([0, 1, 1, 2]);
});

test('a refresh updates the remaining duration', async () => {
  const app = await startTestDrive();
  respondToRefresh(app, { remainingDurationS: 750 });
  await waitAtOrigin(app);
  expect(selectRemainingDurationS(app.store.getState())).toBe(750);
});

test('a failed refresh keeps the route', async () => {
  const app = await startTestDrive({ route });
  app.server.respondTo('POST /routes/*/refresh', () => new Failure(503));
  await waitAtOrigin(app);
  expect(getRouteId(app)).toBe(route.id);
});

test('a saving of 179 s keeps the route', async () => {
  const app = await startTestDrive({ route });
  respondToRefresh(app, { remainingDurationS: 779 }, buildSouthernRoute(600));
  await waitAtOrigin(app);
  expect(getRouteId(app)).toBe(route.id);
});

test('a faster route that needs a missing pass keeps the route', async () => {
  const app = await startTestDrive({ route });
  respondToRefresh(
    app,
    {},
    { ...buildSouthernRoute(100), missingPassTypes: ['hov:UY'] }
  );
  await waitAtOrigin(app);
  expect(getRouteId(app)).toBe(route.id);
});

describe('a saving of 180 s', () => {
  const fasterRoute = buildSouthernRoute(600);
  const delayCause = { type: 'accident', roadName: 'Rambla' } as const;
  async function switchRoute() {
    const app = await startTestDrive({ route });
    respondToRefresh(app, { remainingDurationS: 780, delayCause }, fasterRoute);
    await waitAtOrigin(app);
    return app;
  }

  test('switches, with a notice of the cause and the saving', async () => {
    const app = await switchRoute();
    expect(getRouteId(app)).toBe(fasterRoute.id);
    expect(selectRouteNotice(app.store.getState())).toMatchObject({
      savingS: 180,
      cause: delayCause,
    });
  });

  test('is spoken', async () => {
    const { device } = await switchRoute();
    expect(device.spokenTexts.at(-1)).toMatch(/faster route/i);
  });

  test('does not switch back when the first route clears', async () => {
    const app = await switchRoute();
    respondToRefresh(
      app,
      { remainingDurationS: 600 },
      { ...route, durationS: 500 }
    );
    await waitAtOrigin(app);
    expect(getRouteId(app)).toBe(fasterRoute.id);
  });

  test('is undone, and not offered again at the next refresh', async () => {
    const app = await switchRoute();
    app.store.dispatch(undoFasterRoute());
    await waitAtOrigin(app);
    expect(getRouteId(app)).toBe(route.id);
  });

  test('shows its notice for 15 s', async () => {
    const app = await switchRoute();
    await waitAtOrigin(app, 15);
    expect(selectRouteNotice(app.store.getState())).not.toBeNull();
    await waitAtOrigin(app, 1);
    expect(selectRouteNotice(app.store.getState())).toBeNull();
  });
});

describe('after the driver chose a route 5 minutes slower', () => {
  test.each([
    {
      name: 'the choice stands in unchanged traffic',
      offered: buildSouthernRoute(300),
      switches: false,
    },
    {
      name: 'the choice stands until the saving has grown by 3 minutes',
      offered: buildSouthernRoute(121),
      switches: false,
    },
    {
      name: 'the declined route wins once it saves 3 minutes more',
      offered: buildSouthernRoute(120),
      switches: true,
    },
    {
      name: 'another route wins at 3 minutes',
      offered: buildRoute('0,0 0,500 5000,500 5000,1000', { durationS: 420 }),
      switches: true,
    },
  ])('$name', async ({ offered, switches }) => {
    const app = await startTestDrive({
      route,
      alternatives: [buildSouthernRoute(300), route],
    });
    respondToRefresh(app, { remainingDurationS: 600 }, offered);
    await waitAtOrigin(app);
    expect(getRouteId(app)).toBe(switches ? offered.id : route.id);
  });

  test('a new destination clears the declined routes', async () => {
    const declined = buildSouthernRoute(300);
    const app = await startTestDrive({ route, alternatives: [declined] });
    respondWithRoutes(app, route);
    await app.store.dispatch(
      changeDriveItinerary({ destination: buildPlace('Gym', '5000,1010') })
    );
    respondToRefresh(app, { remainingDurationS: 600 }, declined);
    await waitAtOrigin(app);
    expect(getRouteId(app)).toBe(declined.id);
  });
});

describe('a closure', () => {
  const detour = buildSouthernRoute(900);
  const closure = buildReport({
    type: 'closure',
    ...toPosition('0,800'),
    headingDeg: 0,
  });
  async function receiveReport({ store }: TestApp, report: Report) {
    store.dispatch(reportReceived(report));
    await flushPromises();
  }

  test('ahead reroutes at once, even to a slower route', async () => {
    const app = await startTestDrive();
    respondToRefresh(app, { isClosed: true }, detour);
    await receiveReport(app, closure);
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('is spoken when its detour is taken', async () => {
    const app = await startTestDrive();
    respondToRefresh(app, { isClosed: true }, detour);
    await receiveReport(app, closure);
    expect(app.device.spokenTexts.at(-1)).toMatch(/closed/);
  });

  test('is checked again in the next drive', async () => {
    const app = await startTestDrive();
    await receiveReport(app, closure);
    respondToRefresh(app, { isClosed: true }, detour);
    await startTestDrive({ app });
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('is checked again when a second driver confirms it', async () => {
    const app = await startTestDrive();
    respondToRefresh(app, { isClosed: false }, detour);
    await receiveReport(app, closure);
    respondToRefresh(app, { isClosed: true }, detour);
    await receiveReport(app, { ...closure, reporterCount: 2 });
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('is checked once more after 5 s, in case routing had not yet seen it', async () => {
    const app = await startTestDrive();
    respondToRefresh(app, { isClosed: false }, detour);
    await receiveReport(app, closure);
    await emitFixes(app, listParkedFixes('0,0', 20));
    expect(app.server.listRequests('POST /routes/*/refresh')).toHaveLength(2);
  });

  test('on another road causes no request', async () => {
    const app = await startTestDrive();
    await receiveReport(app, { ...closure, ...toPosition('300,500') });
    expect(app.server.listRequests('POST /routes/*/refresh')).toEqual([]);
  });

  test('behind the car causes no request', async () => {
    const app = await startTestDrive();
    await driveAlong(app, '0,0 0,900', 20);
    await receiveReport(app, closure);
    expect(app.server.listRequests('POST /routes/*/refresh')).toEqual([]);
  });

  test('is not bypassed on a route that needs a missing pass', async () => {
    const app = await startTestDrive();
    const hovRoute = { ...detour, id: 'hov', missingPassTypes: ['hov:UY'] };
    respondToRefresh(app, { isClosed: true }, hovRoute, detour);
    await receiveReport(app, closure);
    expect(getRouteId(app)).toBe(detour.id);
  });

  test('without a detour keeps the route and says so', async () => {
    const app = await startTestDrive({ route });
    respondToRefresh(app, { isClosed: true });
    await receiveReport(app, closure);
    expect(getRouteId(app)).toBe(route.id);
    expect(selectRouteNotice(app.store.getState())).toEqual({
      reason: 'closedWithoutDetour',
    });
  });
});

describe('a route that the server no longer has', () => {
  async function refreshExpiredRoute(...offered: (typeof route)[]) {
    const app = await startTestDrive({ route });
    app.server.respondTo(
      'POST /routes/*/refresh',
      () => new Failure(404, 'route_expired')
    );
    respondWithRoutes(app, ...offered);
    await waitAtOrigin(app);
    return app;
  }

  test('is replaced by the option on the same roads', async () => {
    const sameRoads = buildTurnRoute();
    expect(
      getRouteId(await refreshExpiredRoute(buildSouthernRoute(500), sameRoads))
    ).toBe(sameRoads.id);
  });

  test('is replaced by the fastest option if none takes the same roads', async () => {
    const fastest = buildSouthernRoute(500);
    expect(getRouteId(await refreshExpiredRoute(fastest))).toBe(fastest.id);
  });
});
