import type { Page } from '@playwright/test';
import { getManeuverBanner } from '../driving/driveSteps';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { reportPoliceAhead, startSignedInDrive } from './reportsOnDriveSteps';
import { listServerReports, sendReport } from './reportSteps';

async function readManeuverDistanceKm(page: Page): Promise<number> {
  const distance = getManeuverBanner(page).getByText(/^[\d.]+\skm$/);
  return parseFloat(await distance.innerText());
}

test('in airplane mode guidance continues, and a queued report is posted on reconnect', async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await startSignedInDrive(phone);
  await phone.setOnline(false);
  await expect(page.getByText('Traffic not live')).toBeVisible();

  await sendReport(page, 'Hazard');
  await expect(page.getByLabel('1 report waiting to send')).toBeVisible();
  const initialDistanceKm = await readManeuverDistanceKm(page);
  await phone.setSpeed(40);
  await phone.driveFor(20);
  await expect
    .poll(() => readManeuverDistanceKm(page))
    .toBeLessThan(initialDistanceKm);
  expect(await listServerReports(page)).toEqual([]);

  await phone.setOnline(true);
  await expect
    .poll(() => listServerReports(page))
    .toMatchObject([{ type: 'hazard', reporterCount: 1 }]);
  await expect(page.getByLabel('waiting to send')).toBeHidden();
  await expect(page.getByText('Traffic not live')).toBeHidden();
});

test('an alert ahead is shown, and spoken once', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const banner = phone.page.getByText(/^Police in /);
  await startSignedInDrive(phone);
  await reportPoliceAhead(phone, 600);
  await phone.setSpeed(40);

  await phone.driveFor(20);
  await expect(banner).toBeVisible();
  await phone.driveFor(40);
  await expect(banner).toBeHidden();

  const spokenTexts = await phone.listSpokenTexts();
  expect(spokenTexts.filter(text => /police/i.test(text))).toHaveLength(1);
});

test('one tap confirms an alert after passing it', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  await startSignedInDrive(phone);
  await reportPoliceAhead(phone, 250);
  await phone.setSpeed(40);
  await phone.driveFor(8);
  await expect(phone.page.getByText(/^Police in /)).toBeVisible();
  await phone.driveFor(18);

  await tapButton(phone.page, 'Still there');

  await expect
    .poll(() => listServerReports(phone.page))
    .toMatchObject([{ upVotes: 1 }]);
});
