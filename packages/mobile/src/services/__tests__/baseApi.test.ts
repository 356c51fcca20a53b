import { Failure, FixedJsonServer } from '../../../dev/testing/FixedJsonServer';
import { flushPromises, startTestApp } from '../../../dev/testing/startTestApp';
import { api, type BodyCreateVoicePack } from '../api.generated';
import { isTransientError } from '../apiError';
import { fetchUserData } from '../uncachedApi';
import { createUploadBody } from '../uploadBody';

/** `getLastConfig` returns the axios configuration of the latest request. */
async function startWithAdapterSpy() {
  const server = new FixedJsonServer();
  const adapter = jest.spyOn(server, 'axiosAdapter');
  const { store } = await startTestApp({ server });
  return { store, getLastConfig: () => adapter.mock.lastCall![0] };
}

test('a request times out after 10 s', async () => {
  const { store, getLastConfig } = await startWithAdapterSpy();
  await store.dispatch(fetchUserData());

  expect(getLastConfig().timeout).toBe(10_000);
});

test('a guest’s request has no Authorization header', async () => {
  const { store, getLastConfig } = await startWithAdapterSpy();
  await store.dispatch(fetchUserData());

  expect(getLastConfig().headers.Authorization).toBeUndefined();
});

describe('an upload', () => {
  async function uploadVoicePack() {
    const { store, getLastConfig } = await startWithAdapterSpy();
    const bodyCreateVoicePack = createUploadBody<BodyCreateVoicePack>(
      { name: 'Studio', language: 'en-GB' },
      []
    );
    await store.dispatch(
      api.endpoints.createVoicePack.initiate({ bodyCreateVoicePack })
    );
    return getLastConfig();
  }

  test('times out after 2 minutes', async () => {
    expect((await uploadVoicePack()).timeout).toBe(120_000);
  });

  test('has the multipart content type', async () => {
    expect((await uploadVoicePack()).headers['Content-Type']).toBe(
      'multipart/form-data'
    );
  });
});

test('a subscribed query is sent again on reconnect', async () => {
  const { device, server, store } = await startTestApp();
  await store.dispatch(api.endpoints.listVoicePacks.initiate());
  device.isOnline.set(false);
  device.isOnline.set(true);
  await flushPromises();

  expect(server.listRequests('GET /voice-packs')).toHaveLength(2);
});

test.each([
  { status: 422, expected: false },
  { status: 429, expected: true },
  { status: 500, expected: true },
])('status $status is transient: $expected', async ({ status, expected }) => {
  const { server, store } = await startTestApp();
  server.respondTo('GET /me/export', () => new Failure(status));
  const { error } = await store.dispatch(fetchUserData());

  expect(isTransientError(error)).toBe(expected);
});
