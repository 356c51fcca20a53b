import {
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
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { HOUR_MS } from '../../../helpers/units';
import { signedOut } from '../../appEvents';
import { selectDriveItinerary, selectIsDriving } from '../driveSlice';
import { selectTripSummary } from '../guidanceSlice';
import { selectIsOffRoute, selectRouteOffsetM } from '../selectors';

describe('after the app is killed and opened offline', () => {
  async function restartOffline(app: TestApp) {
    await app.stop();
    app.device.isOnline.set(false);
    app.device.spokenTexts.length = 0;
    return startTestApp({ device: app.device });
  }

  test('guidance resumes on the stored route', async () => {
    const app = await restartOffline(await startTestDrive());
    await driveAlong(app, '0,700 0,800');
    expect(app.device.spokenTexts).toEqual(['In 250 meters, Turn right.']);
  });

  test('a car that has left the route meanwhile is off route', async () => {
    const app = await restartOffline(await startTestDrive());
    await driveAlong(app, '2000,500 1900,500');
    expect(selectIsOffRoute(app.store.getState())).toBe(true);
  });

  test.each([
    { hours: 3, expected: true },
    { hours: 4, expected: false },
  ])(
    '$hours h into a drive of 10 min, isDriving is $expected',
    async ({ hours, expected }) => {
      const killedApp = await startTestDrive();
      killedApp.device.timeMs += hours * HOUR_MS;
      const { store } = await restartOffline(killedApp);
      expect(selectIsDriving(store.getState())).toBe(expected);
    }
  );

  test('a drive that was refreshed in its fourth hour resumes', async () => {
    const killedApp = await startTestDrive();
    respondToRefresh(killedApp, {});
    killedApp.device.timeMs += 3.5 * HOUR_MS;
    await driveAlong(killedApp, '0,0 0,10');
    const { store } = await restartOffline(killedApp);
    expect(selectIsDriving(store.getState())).toBe(true);
  });

  test('a reached stop stays reached', async () => {
    const route = buildTurnRoute({ steps: [buildStep('arrive_stop', 100)] });
    const killedApp = await startTestDrive({
      route,
      stops: [buildPlace('Bakery', '0,100')],
    });
    await driveAlong(killedApp, '0,0 0,150');
    const app = await restartOffline(killedApp);
    await driveAlong(app, '0,700 0,710');
    expect(selectDriveItinerary(app.store.getState())?.stops).toEqual([]);
    expect(selectRouteOffsetM(app.store.getState())).toBeCloseTo(710, 0);
  });
});

test('the first fix after a restart refreshes the route', async () => {
  const { device, stop } = await startTestDrive();
  await stop();
  const app = await startTestApp({ device });
  await driveAlong(app, '0,0 0,10');
  expect(app.server.listRequests('POST /routes/*/refresh')).toHaveLength(1);
});

describe('while timers are paused', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('an arrival is stored', async () => {
    const app = await startTestDrive({ route: buildRoute('0,0 0,100') });
    await app.store.flushStorage();
    await driveAlong(app, '0,0 0,100');
    const { store } = await startTestApp({ device: app.device });
    expect(selectIsDriving(store.getState())).toBe(false);
  });
});

test('a fix does not rewrite storage', async () => {
  const app = await startTestDrive();
  await app.store.flushStorage();
  const setItem = jest.spyOn(app.adapters.storage, 'setItem');
  await driveAlong(app, '0,0 0,900');
  await app.store.flushStorage();
  expect(setItem).not.toHaveBeenCalled();
});

test('arrival sums up the trip', async () => {
  const app = await startTestDrive({ route: buildRoute('0,0 0,615') });
  await driveAlong(app, '0,10 0,600');
  expect(selectTripSummary(app.store.getState())).toMatchObject({
    distanceM: 615,
    durationS: 60,
  });
});

test.each([
  { reason: 'expired', expected: true },
  { reason: 'requested', expected: false },
] as const)(
  'after a sign-out that was $reason, isDriving is $expected',
  async ({ reason, expected }) => {
    const { store } = await startTestDrive();
    store.dispatch(signedOut({ reason }));
    expect(selectIsDriving(store.getState())).toBe(expected);
  }
);

test('an expired session keeps the progress of the drive', async () => {
  const app = await startTestDrive();
  await driveAlong(app, '0,0 0,100');
  app.store.dispatch(signedOut({ reason: 'expired' }));
  expect(selectRouteOffsetM(app.store.getState())).toBeCloseTo(100, 0);
});

test('the summary includes the distance driven before a reroute', async () => {
  const app = await startTestDrive();
  respondWithRoutes(app, buildRoute('110,100 310,100'));
  await driveAlong(app, '0,0 0,100 310,100');
  expect(selectTripSummary(app.store.getState())?.distanceM).toBeCloseTo(
    300,
    0
  );
});
