import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../dev/testing/testAccount';
import type { User, UserUpdate } from '../../../services/api.generated';
import { changePrivacySetting } from '../privacyThunks';
import { selectUser } from '../sessionSlice';
import { syncSettings } from '../settings/syncSettings';

let app: TestApp;
let account: { user: User };

/** The server handles the next request at once. The result delivers its response. */
function delayNextResponse(endpoint: string): () => Promise<void> {
  let sendResponse: (() => void) | undefined;
  app.server.respondTo(endpoint, ({ body }) => {
    const user = { ...Object.assign(account.user, body as UserUpdate) };
    if (sendResponse) return user;
    return new Promise(resolve => (sendResponse = () => resolve(user)));
  });
  return () => {
    sendResponse!();
    return flushPromises();
  };
}

const turnSharingOff = () =>
  app.store.dispatch(changePrivacySetting('shareLocation', false));

beforeEach(async () => {
  app = await startTestApp();
  account = serveAccount(app.server, { shareLocation: true });
  await signInTestUser(app);
});

test('a slow GET /me does not undo a later change', async () => {
  const deliverResponse = delayNextResponse('GET /me');
  void app.store.dispatch(syncSettings());
  await flushPromises();
  await turnSharingOff();

  await deliverResponse();

  expect(selectUser(app.store.getState())?.shareLocation).toBe(false);
});

test('a slow PATCH /me does not undo a later change of another setting', async () => {
  const deliverResponse = delayNextResponse('PATCH /me');
  void app.store.dispatch(changePrivacySetting('keepHistory', true));
  await flushPromises();
  await turnSharingOff();

  await deliverResponse();

  expect(selectUser(app.store.getState())).toMatchObject({
    keepHistory: true,
    shareLocation: false,
  });
});

test('a later GET /me applies a change from another phone', async () => {
  await turnSharingOff();
  account.user.shareLocation = true;

  await app.store.dispatch(syncSettings());

  expect(selectUser(app.store.getState())?.shareLocation).toBe(true);
});
