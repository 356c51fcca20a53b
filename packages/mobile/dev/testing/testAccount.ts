// One account on the fixed-JSON server: it signs in and keeps its settings.

import type { User, UserUpdate } from '../../src/services/api.generated';
import { signIn } from '../../src/store/account/sessionThunks';
import type { FixedJsonServer } from './FixedJsonServer';
import { flushPromises, type TestApp } from './startTestApp';

export const TEST_TOKEN = 'test-session-token';

export const TEST_USER: User = {
  id: 'user-1',
  email: 'driver@example.com',
  displayName: 'Driver',
  role: 'driver',
  country: null,
  units: 'metric',
  voicePackId: 'standard',
  speedOffsetPct: 10,
  shareLocation: false,
  keepHistory: false,
  anonymousReports: true,
  createdAt: '2027-01-01T00:00:00Z',
  preferences: null,
};

/** A test reads `user` to see uploads, and changes it as another phone would. */
export function serveAccount(
  server: FixedJsonServer,
  fields: Partial<User> = {}
): { user: User } {
  const account = { user: { ...TEST_USER, ...fields } };
  server.respondTo('POST /auth/codes', () => null);
  server.respondTo('POST /auth/sessions', () => ({
    token: TEST_TOKEN,
    user: { ...account.user },
  }));
  server.respondTo('DELETE /auth/sessions/current', () => null);
  server.respondTo('GET /me', () => ({ ...account.user }));
  server.respondTo('PATCH /me', ({ body }) => {
    Object.assign(account.user, body as UserUpdate);
    return { ...account.user };
  });
  return account;
}

export async function signInTestUser({ store }: TestApp): Promise<void> {
  await store.dispatch(signIn({ email: TEST_USER.email, code: '123456' }));
  await flushPromises();
}
