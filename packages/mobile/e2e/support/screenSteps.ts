// Locators and steps that apply to any screen.

import { expect, type Locator, type Page } from '@playwright/test';

export const findButton = (
  scope: Page | Locator,
  name: string | RegExp
): Locator => scope.getByRole('button', { name, exact: true });

export const findHeading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

export const tapButton = (
  scope: Page | Locator,
  name: string | RegExp
): Promise<void> => findButton(scope, name).click();

export const chooseOption = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

export const goBack = (page: Page): Promise<void> =>
  findButton(page, 'Back').click();

export async function answerDialog(page: Page, name: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await findButton(dialog, name).click();
  await expect(dialog).toBeHidden();
}

/** Taps the button that opens the file picker, and picks `files` there. */
export async function chooseFiles(
  page: Page,
  buttonName: RegExp,
  files: { name: string; mimeType: string; buffer: Buffer }[]
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Starts on Map. */
export async function openMenuPage(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page
    .getByRole('dialog', { name: 'Menu' })
    .getByRole('button', { name })
    .click();
}

/** Returns the phone's calendar date `dayCount` days from today. */
export function getDateAfter(page: Page, dayCount: number): Promise<string> {
  return page.evaluate(
    count => new Date(Date.now() + count * 86_400_000).toLocaleDateString('sv'),
    dayCount
  );
}
