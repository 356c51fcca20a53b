// Steps for a user's session, settings and saved places.

import { expect, type Page } from '@playwright/test';
import type { Phone } from '../support/Phone';
import { findButton, findHeading, openMenuPage } from '../support/screenSteps';

/** Starts on Settings. */
export async function openSetting(page: Page, title: string): Promise<void> {
  await findButton(page, new RegExp(`^${title}`)).click();
  await expect(findHeading(page, title)).toBeVisible();
}

/** Starts on Map. */
export async function openPrivacy(page: Page): Promise<void> {
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Privacy');
}

export async function readAuthorization(phone: Phone) {
  const token = await phone.evaluate(
    ({ store }) => store.getState().session.token
  );
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Starts on Search, opened to save a place, and ends on Saved Places. */
export async function choosePlaceToSave(
  page: Page,
  name: string
): Promise<void> {
  await page.getByLabel('Search for a place').fill(name);
  await findButton(page, new RegExp(`^${name}`))
    .first()
    .click();
  await expect(findButton(page, 'Add a place')).toBeVisible();
}
