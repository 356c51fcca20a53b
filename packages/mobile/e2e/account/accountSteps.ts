// Steps that the account, settings and pass tests share.

import { expect, type Page } from '@playwright/test';
import type { Phone } from '../support/Phone';
import {
  findButton,
  findHeading,
  getDateAfter,
  openMenuPage,
} from '../support/screenSteps';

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

interface PassFields {
  kind: 'HOV lanes' | 'Vignette' | 'Restricted zone';
  region?: string;
  name?: string;
  remainingDays?: number;
}

/** Starts and ends on Passes. */
export async function addPass(
  page: Page,
  { kind, region, name, remainingDays }: PassFields
): Promise<void> {
  await findButton(page, 'Add a pass').click();
  await page.getByRole('radio', { name: kind, exact: true }).click();
  if (region) await page.getByRole('radio', { name: region }).click();
  if (name) await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (remainingDays !== undefined) {
    await page
      .getByLabel('Valid until')
      .fill(await getDateAfter(page, remainingDays));
  }
  await findButton(page, 'Save pass').click();
  await expect(findHeading(page, 'Passes')).toBeVisible();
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
