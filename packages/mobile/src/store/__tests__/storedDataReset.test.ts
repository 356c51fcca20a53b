import { SimulatedDevice } from '../../../dev/device/SimulatedDevice';
import { FixedJsonServer } from '../../../dev/testing/FixedJsonServer';
import { HOME, startSignedInApp } from '../../../dev/testing/sessionActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../dev/testing/startTestApp';
import { signInTestUser } from '../../../dev/testing/testAccount';
import { i18n } from '../../locales/i18n';
import { selectSavedPlaces } from '../account/savedPlacesSlice';
import { storedDataCleared } from '../appEvents';
import { preferencesChanged } from '../preferencesSlice';

const PASS = { id: 'pass-1', label: 'Carpool', validUntil: '2099-06-30' };

async function clearStoredData({ store }: TestApp): Promise<void> {
  store.dispatch(storedDataCleared());
  await flushPromises();
}

test('the next sign-in loads the saved places again', async () => {
  const app = await startSignedInApp();
  await clearStoredData(app);

  await signInTestUser(app);

  expect(selectSavedPlaces(app.store.getState())).toEqual([HOME]);
});

test('the reminders of the account’s passes are cancelled', async () => {
  const server = new FixedJsonServer();
  server.respondTo('GET /passes', () => ({ passes: [PASS] }));
  const app = await startSignedInApp({ server });
  expect(app.device.scheduledNotifications.size).toBe(2);

  await clearStoredData(app);

  expect(app.device.scheduledNotifications.size).toBe(0);
});

test('the units return to those of the device', async () => {
  const device = new SimulatedDevice();
  device.locale.usesMiles = true;
  const app = await startTestApp({ device });

  await clearStoredData(app);

  expect(app.store.getState().preferences.units).toBe('imperial');
});

test('the language returns to that of the device', async () => {
  const app = await startTestApp();
  app.store.dispatch(preferencesChanged({ language: 'es' }));

  await clearStoredData(app);

  expect(i18n.language).toBe('en-GB');
});
