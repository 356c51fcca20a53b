import {
  buildHazard,
  buildPlace,
  buildRoute,
  buildStep,
  toPosition,
} from '../../../../dev/fixtures/drawnRoutes';
import {
  buildTurnRoute,
  driveAlong,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { HOUR_MS } from '../../../helpers/units';
import { signedOut } from '../../appEvents';
import { selectDriveItinerary, selectIsDriving } from '../driveSlice';
import { endDrive } from '../driveThunks';
import { selectTripSummary } from '../guidanceSlice';
import {
  selectEtaMs,
  selectIsGpsLost,
  selectIsOffRoute,
  selectRouteOffsetM,
} from '../selectors';

describe('in the background', () => {
  test('the ongoing notification follows the next turn', async () => {
    const app = await startTestDrive();
    app.device.isForeground.set(false);
    await driveAlong(app, '0,0 0,600');
    expect(app.device.driveNotification).toEqual({
      title: '400 m',
      body: 'Turn right.',
    });
  });

  test.each([
    { isForeground: false, expected: ['Speed bump in 500 m'] },
    { isForeground: true, expected: [] },
  ])(
    'an alert notifies $expected when isForeground is $isForeground',
    async ({ isForeground, expected }) => {
      const app = await startTestDrive({
        route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 600)] }),
      });
      app.device.isForeground.set(isForeground);
      await driveAlong(app, '0,0 0,200');
      expect(app.device.notifications.map(({ title }) => title)).toEqual(
        expected
      );
    }
  );

  test.each([
    ['arrival', (app: TestApp) => driveAlong(app, '0,0 0,200')],
    ['End', async (app: TestApp) => app.store.dispatch(endDrive())],
  ])(
    '%s stops the location watch, the service and the socket',
    async (_, finishDrive) => {
      const close = jest.fn();
      const socket = Object.assign(new EventTarget(), {
        readyState: 0,
        close,
      }) as unknown as WebSocket;
      const app = await startTestApp({ openSocket: () => socket });
      const listRunning = () => [
        app.device.positionWatchers.size > 0,
        app.device.driveNotification !== null,
        close.mock.calls.length === 0,
      ];
      await startTestDrive({ app, route: buildRoute('0,0 0,200') });
      app.device.isForeground.set(false);
      await flushPromises();
      expect(listRunning()).toEqual([true, true, true]);

      await finishDrive(app);
      await flushPromises();
      expect(listRunning()).toEqual([false, false, false]);
    }
  );
});

test('the end of a drive withdraws its alert notification', async () => {
  const app = await startTestDrive({
    route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 600)] }),
  });
  const show = jest.spyOn(app.adapters.notifications, 'show');
  const cancel = jest.spyOn(app.adapters.notifications, 'cancel');
  app.device.isForeground.set(false);
  await driveAlong(app, '0,0 0,200');
  app.store.dispatch(endDrive());
  expect(cancel).toHaveBeenCalledWith(show.mock.lastCall![0]);
});

test('an alert vibrates the phone', async () => {
  const { device } = await startTestDrive({
    route: buildTurnRoute({ hazards: [buildHazard('speed_bump', 300)] }),
  });
  expect(device.haptics).toEqual(['warning']);
});

describe('in a tunnel without GPS', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function approachTunnel() {
    const app = await startTestDrive({
      route: buildTurnRoute({ tunnels: [{ startM: 160, endM: 900 }] }),
    });
    await driveAlong(app, '0,0 0,100', 20);
    return app;
  }

  test('the ETA freezes while dead reckoning advances', async () => {
    const app = await approachTunnel();
    const etaMs = selectEtaMs(app.store.getState());
    app.device.timeMs += 30_000;
    jest.advanceTimersByTime(1000);
    const state = app.store.getState();
    expect(selectIsGpsLost(state)).toBe(true);
    expect(selectRouteOffsetM(state)).toBeCloseTo(700, 0);
    expect(selectEtaMs(state)).toBe(etaMs);
  });

  test('cell tower positions do not interrupt dead reckoning', async () => {
    const { device, store } = await approachTunnel();
    for (let second = 0; second < 30; second += 1) {
      device.emitFix({ ...toPosition('400,0'), accuracyM: 1400 });
      jest.advanceTimersByTime(1000);
    }
    expect(selectRouteOffsetM(store.getState())).toBeCloseTo(700, 0);
  });
});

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
