import { DEMO_POSES } from '../../../../dev/device/demoPoses';
import { movePoint } from '../../../../dev/fixtures/movePoint';
import { advanceClock, START } from '../../../../dev/testing/alertActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import type { AlertKind } from '../../../config/reportTypes';
import { MINUTE_MS } from '../../../helpers/units';
import type { LatLng } from '../../../services/api.generated';
import { preferencesChanged } from '../../preferencesSlice';
import { viewportChanged } from '../live/realtimeSlice';
import { selectIsAlertEnabled } from '../selectors';

const KINDS: AlertKind[] = ['police', 'camera_speed', 'speed_bump'];

let app: TestApp;

const listEnabledKinds = () =>
  KINDS.filter(selectIsAlertEnabled(app.store.getState()));

function serveCountryRules() {
  app.server.respondTo('GET /features', ({ params }) => {
    const isAllowed =
      params.lat !== DEMO_POSES.zurich.lat && params.country !== 'CH';
    return { country: null, cameraAlerts: isAllowed, policeAlerts: isAllowed };
  });
}

async function moveTo({ lat, lng }: LatLng) {
  app.device.emitFix({ lat, lng });
  await flushPromises();
}

beforeEach(async () => {
  app = await startTestApp();
  serveCountryRules();
});

test('police and cameras are hidden until the country is known', () => {
  expect(listEnabledKinds()).toEqual(['speed_bump']);
});

test('the rules follow the car into another country', async () => {
  await moveTo(START);
  expect(listEnabledKinds()).toEqual(KINDS);

  await moveTo(DEMO_POSES.zurich);
  expect(listEnabledKinds()).toEqual(['speed_bump']);
});

test.each([
  { distanceM: 990, expectedCount: 1 },
  { distanceM: 1010, expectedCount: 2 },
])(
  'after a move of $distanceM m the rules were requested $expectedCount times',
  async ({ distanceM, expectedCount }) => {
    await moveTo(START);
    await moveTo(movePoint(START, 0, distanceM));

    expect(app.server.listRequests('GET /features')).toHaveLength(
      expectedCount
    );
  }
);

test('a country chosen in Settings applies at once', async () => {
  await moveTo(START);
  app.store.dispatch(preferencesChanged({ country: 'CH' }));
  await flushPromises();

  expect(listEnabledKinds()).toEqual(['speed_bump']);
});

test('without a position, the rules follow the map', async () => {
  app.store.dispatch(viewportChanged([-56.2, -34.95, -56.1, -34.85]));
  await flushPromises();

  expect(listEnabledKinds()).toEqual(KINDS);
});

test('a failed request is retried', async () => {
  app.server.respondTo('GET /features', () => new Failure());
  await moveTo(START);
  serveCountryRules();
  await advanceClock(app, MINUTE_MS);

  expect(listEnabledKinds()).toEqual(KINDS);
});

test('the last rules apply after an offline restart', async () => {
  await moveTo(START);
  await app.stop();
  app.device.isOnline.set(false);
  app = await startTestApp({ device: app.device });

  expect(listEnabledKinds()).toEqual(KINDS);
});

test('the camera setting hides only cameras', async () => {
  await moveTo(START);
  app.store.dispatch(preferencesChanged({ cameraAlerts: false }));

  expect(listEnabledKinds()).toEqual(['police', 'speed_bump']);
});

test('turning hazards off also hides mapped speed bumps', () => {
  app.store.dispatch(preferencesChanged({ disabledAlertTypes: ['hazard'] }));

  expect(listEnabledKinds()).toEqual([]);
});
