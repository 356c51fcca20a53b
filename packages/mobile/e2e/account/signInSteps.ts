// Steps on the sign-in screens.

import { expect, type Page } from '@playwright/test';
import { openMenuPage } from '../support/screenSteps';
import { createEmail, readMailedCode } from '../support/sessions';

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
  await codeField.fill(await readMailedCode(page.request, email));
  await expect(codeField).toBeHidden();
  return email;
}

/** Starts and ends on Map, and returns the account's address. */
export async function signIn(
  page: Page,
  email = createEmail()
): Promise<string> {
  await openMenuPage(page, 'Sign in');
  return completeSignIn(page, email);
}
