// Steps that the tests of a signed-in account share.

import {
  startTestApp,
  type TestApp,
  type TestAppOptions,
} from './startTestApp';
import { serveAccount, signInTestUser, TEST_USER } from './testAccount';

export const HOME = {
  id: 'place-1',
  userId: TEST_USER.id,
  kind: 'home',
  label: 'Home',
  address: 'Avenida Brasil 2500',
  lat: -34.9,
  lng: -56.15,
};

export async function startSignedInApp(
  options?: TestAppOptions
): Promise<TestApp> {
  const app = await startTestApp(options);
  serveAccount(app.server);
  app.server.respondTo('GET /places', () => ({ places: [HOME] }));
  await signInTestUser(app);
  return app;
}

export async function restartApp(
  { stop, device, server }: TestApp,
  adapters?: TestAppOptions['adapters']
) {
  await stop();
  return startTestApp({ device, server, adapters });
}

export async function readPersistedText({
  store,
  device,
}: TestApp): Promise<string> {
  await store.flushStorage();
  return [...device.storedItems]
    .filter(([key]) => key.startsWith('persist:'))
    .join();
}
