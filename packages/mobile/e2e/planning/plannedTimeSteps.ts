// Steps on the departure time sheet.

import type { Locator, Page } from '@playwright/test';
import { getDateAfter } from '../support/screenSteps';

export const getTimeSheet = (page: Page): Locator =>
  page.getByRole('dialog', { name: 'When are you going?' });

export const openTimeSheet = (page: Page): Promise<void> =>
  page.getByRole('button', { name: 'Leave later' }).click();

/** Picks `time` (HH:mm) on the day that is `dayCount` days from the phone's today. */
export async function pickTime(
  page: Page,
  dayCount: number,
  time: string
): Promise<void> {
  const date = await getDateAfter(page, dayCount);
  const field = getTimeSheet(page).getByLabel(/^(Departure|Arrival) time$/);
  await field.fill(`${date}T${time}`);
  await field.blur();
}
