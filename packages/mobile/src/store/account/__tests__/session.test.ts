import { createSimulatedAdapters } from '../../../../dev/device/simulatedAdapters';
import { SimulatedDevice } from '../../../../dev/device/SimulatedDevice';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
  type TestApp,
  type TestAppOptions,
} from '../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
  TEST_TOKEN,
  TEST_USER,
} from '../../../../dev/testing/testAccount';
import { api } from '../../../services/api.generated';
import { tokenRejected } from '../../../services/baseApi';
import {
  recentPlaceAdded,
  selectRecentPlaces,
} from '../../planning/recentPlacesSlice';
import { changePrivacySetting, deleteHistory } from '../privacyThunks';
import { selectSavedPlaces } from '../savedPlacesSlice';
import {
  selectIsSignedIn,
  selectNeedsSharingConsent,
  selectUser,
  sharingConsentAnswered,
} from '../sessionSlice';
import { deleteAccount, signOut } from '../sessionThunks';

const HOME = {
  id: 'place-1',
  userId: TEST_USER.id,
  kind: 'home',
  label: 'Home',
  address: 'Avenida Brasil 2500',
  lat: -34.9,
  lng: -56.15,
};

const rejectKeychainAccess = () =>
  Promise.reject(new Error('Keychain is unavailable'));
const UNAVAILABLE_KEYCHAIN = {
  secureStorage: {
    readToken: rejectKeychainAccess,
    writeToken: rejectKeychainAccess,
    clearToken: rejectKeychainAccess,
  },
};

async function startSignedInApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await startTestApp(options);
  serveAccount(app.server);
  app.server.respondTo('GET /places', () => ({ places: [HOME] }));
  await signInTestUser(app);
  return app;
}

async function restartApp(
  { stop, device, server }: TestApp,
  adapters?: TestAppOptions['adapters']
) {
  await stop();
  return startTestApp({ device, server, adapters });
}

async function readPersistedText({ store, device }: TestApp): Promise<string> {
  await store.flushStorage();
  return [...device.storedItems]
    .filter(([key]) => key.startsWith('persist:'))
    .join();
}

const listRevocations = (server: TestApp['server']) =>
  server
    .listRequests('DELETE /auth/sessions/current')
    .map(request => request.authorization);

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

test('a 401 signs the user out with a notice', async () => {
  const { store, server, adapters } = await startSignedInApp();
  server.respondTo('GET /me/export', () => new Failure(401, 'session_expired'));

  void store.dispatch(api.endpoints.exportUserData.initiate());
  await flushPromises();

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(await adapters.secureStorage.readToken()).toBeNull();
  expect(store.getState().toast.current?.text).toMatch(/session ended/);
});

describe('sign-out', () => {
  test('revokes the session on the server', async () => {
    const { store, server } = await startSignedInApp();

    await store.dispatch(signOut());
    await flushPromises();

    expect(listRevocations(server)).toEqual([`Bearer ${TEST_TOKEN}`]);
  });

  test('clears the user’s data from the store, the API cache and storage', async () => {
    const app = await startSignedInApp();

    await app.store.dispatch(signOut());
    await flushPromises();

    const remainingText =
      JSON.stringify(app.store.getState()) + (await readPersistedText(app));
    for (const value of [
      TEST_TOKEN,
      TEST_USER.id,
      TEST_USER.email,
      HOME.address,
    ]) {
      expect(remainingText).not.toContain(value);
    }
  });

  test('removes the revoked token from the keychain', async () => {
    const { store, adapters } = await startSignedInApp();

    await store.dispatch(signOut());
    await flushPromises();

    expect(await adapters.secureStorage.readToken()).toBeNull();
  });

  test('discards a response that arrives afterward', async () => {
    const { store, server } = await startSignedInApp();
    let respond!: (body: unknown) => void;
    server.respondTo(
      'GET /places',
      () => new Promise(resolve => (respond = resolve))
    );
    store.dispatch(api.util.invalidateTags(['places']));
    await flushPromises();

    await store.dispatch(signOut());
    respond({ places: [HOME] });
    await flushPromises();

    expect(selectSavedPlaces(store.getState())).toEqual([]);
  });
});

describe('an offline sign-out', () => {
  async function signOutOffline(): Promise<TestApp> {
    const app = await startSignedInApp();
    app.device.isOnline.set(false);
    await app.store.dispatch(signOut());
    await flushPromises();
    return app;
  }

  test('outlasts a restart', async () => {
    const { store } = await restartApp(await signOutOffline());

    expect(store.getState().session).toMatchObject({ token: null, user: null });
  });

  test('revokes the session on reconnect', async () => {
    const { device, server } = await signOutOffline();

    device.isOnline.set(true);
    await flushPromises();

    expect(listRevocations(server)).toEqual([`Bearer ${TEST_TOKEN}`]);
  });

  test('revokes the session at the next start', async () => {
    const { device, server, stop } = await signOutOffline();
    await stop();
    await flushPromises();
    device.isOnline.set(true);

    await startTestApp({ device, server });

    expect(listRevocations(server)).toEqual([`Bearer ${TEST_TOKEN}`]);
  });
});

test('a late revocation keeps the token of the next session', async () => {
  const app = await startSignedInApp();
  let respond!: (body: null) => void;
  const response = new Promise(resolve => (respond = resolve));
  app.server.respondTo('DELETE /auth/sessions/current', () => response);
  await app.store.dispatch(signOut());
  await flushPromises();
  app.server.respondTo('DELETE /auth/sessions/current', () => null);
  app.server.respondTo('POST /auth/sessions', () => ({
    token: 'next-token',
    user: TEST_USER,
  }));
  await signInTestUser(app);

  respond(null);
  await flushPromises();

  expect(await app.adapters.secureStorage.readToken()).toBe('next-token');
});

test('a deletion is confirmed when its socket closes before its response', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('DELETE /me', async () => {
    store.dispatch(tokenRejected());
    await flushPromises();
    return { status: 'pending' };
  });

  await store.dispatch(deleteAccount());
  await flushPromises();

  expect(store.getState().toast.current?.text).toMatch(/being deleted/);
});

test('a failed account deletion keeps the session', async () => {
  const { store, server } = await startSignedInApp();
  server.respondTo('DELETE /me', () => new Failure(503, 'service_unavailable'));

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({
    status: 503,
  });

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('saved places are available after an offline restart', async () => {
  const app = await startSignedInApp();
  app.device.isOnline.set(false);

  const { store } = await restartApp(app);

  expect(selectSavedPlaces(store.getState())).toEqual([HOME]);
});

describe('sharing consent', () => {
  test('is not asked again after the driver declined', async () => {
    const app = await startSignedInApp();
    expect(selectNeedsSharingConsent(app.store.getState())).toBe(true);
    app.store.dispatch(sharingConsentAnswered());

    const { store } = await restartApp(app);

    expect(selectNeedsSharingConsent(store.getState())).toBe(false);
  });

  test('is asked again when the acceptance did not reach the server', async () => {
    const { store, device } = await startSignedInApp();
    device.isOnline.set(false);

    await store.dispatch(changePrivacySetting('shareLocation', true));

    expect(selectUser(store.getState())?.shareLocation).toBe(false);
    expect(selectNeedsSharingConsent(store.getState())).toBe(true);
  });
});

describe('deleting history', () => {
  async function startAppWithHistory(deletionResponse: Failure | null) {
    const app = await startSignedInApp();
    app.server.respondTo('DELETE /trips', () => deletionResponse);
    app.store.dispatch(
      recentPlaceAdded({
        name: 'Teatro Solís',
        address: '',
        lat: -34.908,
        lng: -56.2,
        category: 'culture',
      })
    );
    return app;
  }

  test('removes the server’s trips and the recent places', async () => {
    const { store, server } = await startAppWithHistory(null);

    await store.dispatch(deleteHistory());

    expect(server.listRequests('DELETE /trips')).toHaveLength(1);
    expect(selectRecentPlaces(store.getState())).toEqual([]);
  });

  test('keeps the recent places when the request fails', async () => {
    const { store } = await startAppWithHistory(new Failure());

    await expect(store.dispatch(deleteHistory())).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(selectRecentPlaces(store.getState())).toHaveLength(1);
  });
});
