import { buildHazard, buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  emitFixes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import { listParkedFixes } from '../../../../dev/fixtures/drawnFixes';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { preferencesChanged } from '../../preferencesSlice';
import { checkGpsSignal } from '../effects/guidance';
import {
  selectCurrentRoadName,
  selectIsGpsLost,
  selectIsSpeeding,
  selectRouteOffsetM,
  selectSpeedLimit,
} from '../selectors';

const road = {
  ...buildRoute('0,0 0,1500', {
    speedLimits: [{ startM: 0, endM: 1500, value: 45, unit: 'kph' }],
    hazards: [buildHazard('railway_crossing', 600)],
  }),
  name: 'Avenida Brasil',
};

async function startOnRoad() {
  const app = await startTestApp();
  app.server.respondTo('GET /roads/current', () => ({ road }));
  await emitFixes(app, listParkedFixes('0,0', 1));
  return app;
}

test('the name and the limit of the road show without a route', async () => {
  const state = (await startOnRoad()).store.getState();
  expect([
    selectCurrentRoadName(state),
    selectSpeedLimit(state)?.value,
  ]).toEqual(['Avenida Brasil', 45]);
});

test.each([
  { speedKph: 49, preferences: {}, expected: false },
  { speedKph: 50, preferences: {}, expected: true },
  { speedKph: 50, preferences: { speedOffsetPct: 20 }, expected: false },
])(
  'at $speedKph km/h under a limit of 45 with the settings $preferences, the warning is $expected',
  async ({ speedKph, preferences, expected }) => {
    const app = await startOnRoad();
    app.store.dispatch(preferencesChanged(preferences));
    await driveAlong(app, '0,0 0,100', speedKph / 3.6);
    expect(selectIsSpeeding(app.store.getState())).toBe(expected);
  }
);

test('the speed warning ends where no road is known', async () => {
  const app = await startOnRoad();
  app.server.respondTo('GET /roads/current', () => ({ road: null }));
  await driveAlong(app, '0,0 0,400', 20);
  expect(selectIsSpeeding(app.store.getState())).toBe(false);
});

test('a hazard ahead is spoken without a route', async () => {
  const app = await startOnRoad();
  await driveAlong(app, '0,0 0,250');
  expect(app.device.spokenTexts).toEqual(['In 500 meters, Railway crossing.']);
});

test('a parked car is not warned of what lies along its street', async () => {
  const app = await startTestApp();
  app.server.respondTo('GET /roads/current', () => ({
    road: { ...road, hazards: [buildHazard('speed_bump', 200)] },
  }));
  await emitFixes(app, listParkedFixes('0,0', 3));
  expect(app.device.spokenTexts).toEqual([]);
});

test('an alert type that the driver turned off is silent', async () => {
  const app = await startOnRoad();
  app.store.dispatch(
    preferencesChanged({ disabledAlertTypes: ['railway_crossing'] })
  );
  await driveAlong(app, '0,0 0,250');
  expect(app.device.spokenTexts).toEqual([]);
});

test('a parked car loads its road once', async () => {
  const app = await startOnRoad();
  await emitFixes(app, listParkedFixes('0,0', 60));
  expect(app.server.listRequests('GET /roads/current')).toHaveLength(1);
});

test('a failed request for the road is retried after 15 s', async () => {
  const app = await startTestApp();
  app.server.respondTo('GET /roads/current', () => new Failure(503));
  const requestCounts = [];
  for (const fixCount of [1, 14, 1]) {
    await emitFixes(app, listParkedFixes('0,0', fixCount));
    requestCounts.push(app.server.listRequests('GET /roads/current').length);
  }
  expect(requestCounts).toEqual([1, 1, 2]);
});

test('the road is not loaded again during a drive', async () => {
  const app = await startTestDrive({ app: await startOnRoad() });
  await driveAlong(app, '0,0 0,400', 20);
  expect(app.server.listRequests('GET /roads/current')).toHaveLength(1);
});

test('a loss of GPS is not spoken without a route', async () => {
  const app = await startOnRoad();
  app.store.dispatch(checkGpsSignal(30_000));
  await flushPromises();
  expect(selectIsGpsLost(app.store.getState())).toBe(true);
  expect(app.device.spokenTexts).toEqual([]);
});

test('progress starts again from 0 on a reloaded road', async () => {
  const app = await startOnRoad();
  const { geometry } = buildRoute('0,300 0,1800');
  app.server.respondTo('GET /roads/current', () => ({
    road: { ...road, geometry },
  }));
  await driveAlong(app, '0,0 0,400', 20);
  expect(selectRouteOffsetM(app.store.getState())).toBeCloseTo(100, 0);
});

test('turning off loads the new road with the new heading', async () => {
  const app = await startOnRoad();
  await driveAlong(app, '0,0 0,200 20,200');
  expect(
    app.server.listRequests('GET /roads/current').at(-1)?.params
  ).toMatchObject({ headingDeg: 90 });
});

test.each([
  { distanceM: 480, expected: undefined },
  { distanceM: 540, expected: 45 },
])(
  '$distanceM m after an arrival that nobody dismissed, the limit is $expected',
  async ({ distanceM, expected }) => {
    const app = await startOnRoad();
    await startTestDrive({ app, route: buildRoute('0,0 0,10') });
    app.server.respondTo('GET /roads/current', () => ({
      road: { ...road, geometry: buildRoute('0,480 0,1980').geometry },
    }));
    await driveAlong(app, `0,0 0,${distanceM}`);
    expect(selectSpeedLimit(app.store.getState())?.value).toBe(expected);
  }
);

test('a fix ends a loss of GPS also where no road is known', async () => {
  const app = await startOnRoad();
  let sendResponse = () => {};
  app.server.respondTo(
    'GET /roads/current',
    () => new Promise(resolve => (sendResponse = () => resolve({ road: null })))
  );
  await driveAlong(app, '0,0 60,0');
  app.store.dispatch(checkGpsSignal(10_000));
  sendResponse();
  await flushPromises();
  await emitFixes(app, listParkedFixes('60,0', 1));
  expect(selectIsGpsLost(app.store.getState())).toBe(false);
});
