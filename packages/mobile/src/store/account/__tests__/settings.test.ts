import { SimulatedDevice } from '../../../../dev/device/SimulatedDevice';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';
import { tokenRejected } from '../../../services/baseApi';
import { preferencesChanged } from '../../preferencesSlice';
import { SYNC_RETRY_DELAY_MS } from '../settings/listeners';

async function startSyncedApp() {
  const app = await startTestApp();
  const account = serveAccount(app.server);
  await signInTestUser(app);
  return { ...app, account };
}

afterEach(() => jest.useRealTimers());

describe('the device locale', () => {
  function createDevice() {
    const device = new SimulatedDevice();
    device.locale = {
      languageTag: 'es-US',
      usesMiles: true,
      uses24HourClock: false,
    };
    return device;
  }

  test('gives a new install its units and voice language', async () => {
    const { store } = await startTestApp({ device: createDevice() });

    expect(store.getState().preferences).toMatchObject({
      units: 'imperial',
      voiceLanguage: 'es-ES',
    });
  });

  test('does not override a choice after onboarding', async () => {
    const app = await startTestApp({ device: createDevice() });
    app.store.dispatch(
      preferencesChanged({ hasCompletedOnboarding: true, units: 'metric' })
    );
    await app.stop();

    const { store } = await startTestApp({ device: app.device });

    expect(store.getState().preferences.units).toBe('metric');
  });
});

describe('synchronization', () => {
  test('a new account takes the phone’s settings', async () => {
    const app = await startTestApp();
    const account = serveAccount(app.server);
    app.store.dispatch(
      preferencesChanged({ units: 'imperial', appearance: 'dark' })
    );

    await signInTestUser(app);

    expect(account.user).toMatchObject({
      units: 'imperial',
      preferences: { appearance: 'dark' },
    });
  });

  test('a second phone takes the account’s settings', async () => {
    const { store, server } = await startSyncedApp();
    store.dispatch(
      preferencesChanged({ speedOffsetPct: 3, disabledAlertTypes: ['police'] })
    );
    const secondApp = await startTestApp({ server });
    secondApp.store.dispatch(preferencesChanged({ speedOffsetPct: 20 }));

    await signInTestUser(secondApp);

    expect(secondApp.store.getState().preferences).toMatchObject({
      speedOffsetPct: 3,
      disabledAlertTypes: ['police'],
    });
  });

  test('a setting that belongs to the phone is not uploaded', async () => {
    const { store, server } = await startSyncedApp();
    const uploadCount = server.listRequests('PATCH /me').length;

    store.dispatch(
      preferencesChanged({ voiceId: 'voice-en-AU', isAudioAppLinked: true })
    );
    await flushPromises();

    expect(server.listRequests('PATCH /me')).toHaveLength(uploadCount);
  });

  test('an offline change is uploaded after a restart', async () => {
    const { store, device, server, account, stop } = await startSyncedApp();
    device.isOnline.set(false);
    store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));
    await stop();

    device.isOnline.set(true);
    await startTestApp({ device, server });

    expect(account.user.speedOffsetPct).toBe(5);
  });

  test('an offline change merges with another phone’s change', async () => {
    const { store, device, account } = await startSyncedApp();
    device.isOnline.set(false);
    store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));
    account.user.units = 'imperial';

    device.isOnline.set(true);
    await flushPromises();

    const expected = { speedOffsetPct: 5, units: 'imperial' };
    expect(account.user).toMatchObject(expected);
    expect(store.getState().preferences).toMatchObject(expected);
  });

  test('a change that is undone during its upload ends undone', async () => {
    const { store, server, account } = await startSyncedApp();
    let releaseUpload!: () => void;
    const uploadReleased = new Promise<void>(
      resolve => (releaseUpload = resolve)
    );
    server.respondTo('PATCH /me', async ({ body }) => {
      await uploadReleased;
      return { ...Object.assign(account.user, body) };
    });
    store.dispatch(preferencesChanged({ units: 'imperial' }));
    await flushPromises();

    store.dispatch(preferencesChanged({ units: 'metric' }));
    await flushPromises();
    releaseUpload();
    await flushPromises();

    expect(account.user.units).toBe('metric');
    expect(store.getState().preferences.units).toBe('metric');
  });

  test('a failed upload is retried', async () => {
    const { store, server, account } = await startSyncedApp();
    jest.useFakeTimers();
    server.respondTo(
      'PATCH /me',
      () => new Failure(503, 'service_unavailable')
    );
    store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));
    await flushPromises();

    const recoveredAccount = serveAccount(server, account.user);
    await jest.advanceTimersByTimeAsync(SYNC_RETRY_DELAY_MS);

    expect(recoveredAccount.user.speedOffsetPct).toBe(5);
  });

  test('a pending change outlives an expired session', async () => {
    const app = await startSyncedApp();
    app.store.dispatch(tokenRejected());
    app.store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));

    await signInTestUser(app);

    expect(app.account.user.speedOffsetPct).toBe(5);
  });

  test('a pending change is not uploaded to another account', async () => {
    const app = await startSyncedApp();
    app.store.dispatch(tokenRejected());
    app.store.dispatch(preferencesChanged({ speedOffsetPct: 5 }));
    const otherAccount = serveAccount(app.server, {
      ...app.account.user,
      id: 'user-2',
      speedOffsetPct: 15,
    });

    await signInTestUser(app);

    expect(otherAccount.user.speedOffsetPct).toBe(15);
  });
});
