import { createSimulatedAdapters } from '../../../../dev/device/simulatedAdapters';
import { SimulatedDevice } from '../../../../dev/device/SimulatedDevice';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  readPersistedText,
  restartApp,
  startSignedInApp,
} from '../../../../dev/testing/sessionActions';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { TEST_TOKEN, TEST_USER } from '../../../../dev/testing/testAccount';
import { api } from '../../../services/api.generated';
import { sendQuickVote } from '../../alerts/reporting/sendQuickVote';
import { selectIsSignedIn, tokenRestored } from '../sessionSlice';

const rejectKeychainAccess = () =>
  Promise.reject(new Error('Keychain is unavailable'));
const UNAVAILABLE_KEYCHAIN = {
  secureStorage: {
    readToken: rejectKeychainAccess,
    writeToken: rejectKeychainAccess,
    clearToken: rejectKeychainAccess,
  },
};

describe('the session token', () => {
  test('is stored in the keychain only', async () => {
    const app = await startSignedInApp();

    expect(await app.adapters.secureStorage.readToken()).toBe(TEST_TOKEN);
    expect(await readPersistedText(app)).toContain(TEST_USER.email);
    expect(await readPersistedText(app)).not.toContain(TEST_TOKEN);
  });

  test('authorizes the first request after a restart', async () => {
    const { server } = await restartApp(await startSignedInApp());

    expect(server.listRequests('GET /places')[1]?.authorization).toBe(
      `Bearer ${TEST_TOKEN}`
    );
  });

  test('is discarded when an earlier install left it', async () => {
    const device = new SimulatedDevice();
    const { secureStorage } = createSimulatedAdapters(device);
    await secureStorage.writeToken('earlier-token');

    const { store } = await startTestApp({ device });

    expect(store.getState().session.token).toBeNull();
    expect(await secureStorage.readToken()).toBeNull();
  });
});

describe('an unavailable keychain', () => {
  test('starts the app signed out, with a notice', async () => {
    const { store } = await restartApp(
      await startSignedInApp(),
      UNAVAILABLE_KEYCHAIN
    );

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(store.getState().toast.current?.text).toMatch(/session ended/);
  });

  test('does not prevent sign-in', async () => {
    const { store } = await startSignedInApp({
      adapters: UNAVAILABLE_KEYCHAIN,
    });

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});

describe('a 401', () => {
  async function receiveUnauthorizedResponse() {
    const app = await startSignedInApp();
    app.server.respondTo(
      'GET /me/export',
      () => new Failure(401, 'session_expired')
    );
    await app.store.dispatch(api.endpoints.exportUserData.initiate());
    await flushPromises();
    return app;
  }

  test('signs the user out', async () => {
    const { store } = await receiveUnauthorizedResponse();

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  test('removes the token from the keychain', async () => {
    const { adapters } = await receiveUnauthorizedResponse();

    expect(await adapters.secureStorage.readToken()).toBeNull();
  });

  test('shows a notice', async () => {
    const { store } = await receiveUnauthorizedResponse();

    expect(store.getState().toast.current?.text).toMatch(/session ended/);
  });
});

test('the action that got the 401 names the ended session as its reason', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo(
    'POST /reports/*/votes',
    () => new Failure(401, 'session_expired')
  );

  await store.dispatch(sendQuickVote('report-1', 'up'));

  expect(store.getState().toast.current?.text).toMatch(/Sign in again/);
});

test('returning to the foreground reloads the saved places', async () => {
  const { device, server } = await startSignedInApp();
  device.isForeground.set(false);

  device.isForeground.set(true);
  await flushPromises();

  expect(server.listRequests('GET /places')).toHaveLength(2);
});

test('a 403 keeps the session', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('GET /me/export', () => new Failure(403));

  await store.dispatch(api.endpoints.exportUserData.initiate());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a late 401 for a previous token keeps the session', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('GET /me/export', () => {
    store.dispatch(tokenRestored('next-token'));
    return new Failure(401, 'session_expired');
  });

  await store.dispatch(api.endpoints.exportUserData.initiate());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
