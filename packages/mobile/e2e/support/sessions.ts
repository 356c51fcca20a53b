// Creates sessions through the API, with the code from the development mailbox.

import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import type { SessionCreated } from '../../src/services/api.generated';

export const MODERATOR_EMAIL = 'moderator@example.com';

/** Returns an address that has no account yet. */
export function createEmail(): string {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readMailedCode(
  request: APIRequestContext,
  email: string
): Promise<string> {
  const response = await request.get('/api/dev/mail', {
    params: { recipient: email },
  });
  await expect(response).toBeOK();
  const { text } = await response.json();
  return text.match(/\b\d{6}\b/)[0];
}

export async function createSession(
  request: APIRequestContext,
  email: string
): Promise<SessionCreated> {
  await expect(
    await request.post('/api/auth/codes', { data: { email } })
  ).toBeOK();
  const code = await readMailedCode(request, email);
  const response = await request.post('/api/auth/sessions', {
    data: { email, code },
  });
  await expect(response).toBeOK();
  return response.json();
}
