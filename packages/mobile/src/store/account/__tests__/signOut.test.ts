import {
  HOME,
  readPersistedText,
  restartApp,
  startSignedInApp,
} from '../../../../dev/testing/sessionActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import {
  signInTestUser,
  TEST_TOKEN,
  TEST_USER,
} from '../../../../dev/testing/testAccount';
import { api } from '../../../services/api.generated';
import { preferencesChanged } from '../../preferencesSlice';
import { selectSavedPlaces } from '../savedPlacesSlice';
import { signOut } from '../sessionThunks';

const listRevocations = (server: TestApp['server']) =>
  server
    .listRequests('DELETE /auth/sessions/current')
    .map(request => request.authorization);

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

  test('first uploads a setting that has just changed', async () => {
    const { store, server } = await startSignedInApp();
    store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));

    await store.dispatch(signOut());

    expect(server.listRequests('PATCH /me').at(-1)?.body).toMatchObject({
      speedOffsetPct: 5,
    });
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
