// Signs in through the API or the screens, with the code from the development mailbox.

import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import type { SessionCreated } from '../../src/services/api.generated';

/** Returns an address that has no account yet. */
export function createEmail(): string {
  return `driver-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readMailedCode(
  { request }: { request: APIRequestContext },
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
  const code = await readMailedCode({ request }, email);
  const response = await request.post('/api/auth/sessions', {
    data: { email, code },
  });
  await expect(response).toBeOK();
  return response.json();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
}

/** Starts on the open sign-in screen, and returns the account's address. */
export async function completeSignIn(
  page: Page,
  email = createEmail()
): Promise<string> {
  await requestCode(page, email);
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill(await readMailedCode(page, email));
  await expect(codeField).toBeHidden();
  return email;
}

/** Starts on Map. */
export async function openMenuPage(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page
    .getByRole('dialog', { name: 'Menu' })
    .getByRole('button', { name })
    .click();
}

/** Starts and ends on Map, and returns the account's address. */
export async function signIn(
  page: Page,
  email = createEmail()
): Promise<string> {
  await openMenuPage(page, 'Sign in');
  return completeSignIn(page, email);
}
