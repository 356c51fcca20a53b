import type { Page } from '@playwright/test';
import {
  countAlertPins,
  getAlertDetail,
  openAlertDetail,
  reportAsAnotherDriver,
} from '../reports/reportSteps';
import { expect, test } from '../support/fixtures';
import { openMenuPage, tapButton } from '../support/screenSteps';
import { createEmail, MODERATOR_EMAIL } from '../support/sessions';

async function flagNewReport(page: Page): Promise<void> {
  await openAlertDetail(page, await reportAsAnotherDriver(page));
  await tapButton(page, 'Flag as false or abusive');
  await tapButton(page, 'Flag alert');
  await expect(getAlertDetail(page)).toContainText('Under review');
}

test('a flagged report stays on the map until a moderator removes it', async ({
  openPhone,
}) => {
  const { page: driver } = await openPhone({ signedInAs: createEmail() });
  await flagNewReport(driver);
  const { page: moderator } = await openPhone({ signedInAs: MODERATOR_EMAIL });
  await openMenuPage(moderator, 'Moderation queue');
  await expect(
    moderator.getByRole('group', { name: 'Roadworks' })
  ).toContainText('1 flag');
  expect(await countAlertPins(driver)).toBe(1);

  await tapButton(moderator, 'Remove');
  await tapButton(moderator, 'Remove alert');

  await expect(moderator.getByText('Nothing to review')).toBeVisible();
  await expect.poll(() => countAlertPins(driver)).toBe(0);
});
