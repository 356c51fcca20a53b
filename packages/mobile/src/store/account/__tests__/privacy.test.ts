import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  restartApp,
  startSignedInApp,
} from '../../../../dev/testing/sessionActions';
import {
  recentPlaceAdded,
  selectRecentPlaces,
} from '../../planning/recentPlacesSlice';
import {
  changePrivacySetting,
  deleteHistory,
  exportUserData,
} from '../privacyThunks';
import {
  selectNeedsSharingConsent,
  selectUser,
  sharingConsentAnswered,
} from '../sessionSlice';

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

test('an export that gets a 401 saves no file', async () => {
  const { device, server, store } = await startSignedInApp();
  server.respondTo('GET /me/export', () => new Failure(401, 'session_expired'));

  await expect(store.dispatch(exportUserData())).rejects.toMatchObject({
    status: 401,
  });

  expect(device.savedFiles).toEqual([]);
});
