// Steps on Passes.

import { expect, type Page } from '@playwright/test';
import {
  answerDialog,
  findHeading,
  getDateAfter,
  tapButton,
} from '../support/screenSteps';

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
  await tapButton(page, 'Add a pass');
  await page.getByRole('radio', { name: kind, exact: true }).click();
  if (region) await page.getByRole('radio', { name: region }).click();
  if (name) await page.getByRole('textbox', { name: 'Name' }).fill(name);
  if (remainingDays !== undefined) {
    await page
      .getByLabel('Valid until')
      .fill(await getDateAfter(page, remainingDays));
  }
  await tapButton(page, 'Save pass');
  await expect(findHeading(page, 'Passes')).toBeVisible();
}

/** Starts and ends on Passes. */
export async function deletePass(page: Page, name: RegExp): Promise<void> {
  await tapButton(page, name);
  await tapButton(page, 'Delete pass');
  await answerDialog(page, 'Delete');
}
