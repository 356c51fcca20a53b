// The Report Sheet, Alert Detail and the moderator's pages, in each state.

import type { Page } from '@playwright/test';
import { openSetting } from '../account/accountSteps';
import { chooseClips } from '../moderation/voicePackSteps';
import {
  reportPoliceAhead,
  startSignedInDrive,
} from '../reports/reportsOnDriveSteps';
import {
  getAlertDetail,
  getReportSheet,
  listServerReports,
  openAlertDetail,
  openReportSheet,
} from '../reports/reportSteps';
import {
  captureLoading,
  captureScreen,
  scaleText,
  VIEWPORTS,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { goBack, openMenuPage, tapButton } from '../support/screenSteps';
import { createEmail, MODERATOR_EMAIL } from '../support/sessions';

/** Disables timeouts of 4 s or more, so that no toast or countdown ends mid-capture. */
async function disableCountdowns(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { setTimeout: scheduleTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0, ...args: unknown[]) =>
        delayMs < 4000 ? scheduleTimeout(handler, delayMs, ...args) : 0,
    });
  });
}

async function openSamplePothole(page: Page): Promise<void> {
  const reports = await listServerReports(page);
  await openAlertDetail(
    page,
    reports.find(({ subtype, lng }) => subtype === 'pothole' && lng < -56.14)!
  );
}

test('Report Sheet @readme', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await expect(page.getByRole('img', { name: /Speed limit/ })).toBeVisible();
  await disableCountdowns(page);
  await openReportSheet(page);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'report-types');
  await tapButton(page, 'Hazard');
  await page.getByRole('checkbox', { name: 'Pothole' }).click();
  await captureScreen(page, 'report-refinement');
  await phone.setOnline(false);
  await tapButton(page, 'Send now');
  await captureScreen(page, 'report-queued');
  await openReportSheet(page);
  await captureScreen(page, 'report-cooldown');
  await phone.evaluate(({ store }) =>
    store.dispatch({ type: 'toast/toastDismissed' })
  );
  await expect(page.getByText(/^Report saved/)).toBeHidden();
  await phone.setSpeed(60);
  await phone.driveFor(1);
  await captureScreen(page, 'report-locked');
});

test('Report Sheet without location', async ({ openPhone }) => {
  const { page } = await openPhone({ permission: 'denied' });
  await openReportSheet(page);
  await expect(getReportSheet(page)).toContainText(
    'Reports need your location'
  );
  await captureScreen(page, 'report-no-location');
});

test('Alert Detail', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openSamplePothole(page);
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'alert-detail');
  await tapButton(page, 'Not there');
  await tapButton(page, 'Flag as false or abusive');
  await captureScreen(page, 'alert-flag-dialog');
  await tapButton(page, 'Flag alert');
  await expect(getAlertDetail(page)).toContainText('Under review');
  await captureScreen(page, 'alert-voted-and-flagged');
});

test('"Still there?" on Drive', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  await startSignedInDrive(phone);
  await reportPoliceAhead(phone, 250);
  await disableCountdowns(phone.page);
  await phone.setSpeed(40);
  await phone.driveFor(26);
  await expect(phone.page.getByText('Still there?')).toBeVisible();
  await captureScreen(phone.page, 'alert-still-there');
  await tapButton(phone.page, 'Still there');
  await expect(phone.page.getByText(/^Thanks/)).toBeVisible();
  await captureScreen(phone.page, 'drive-toast');
});

test('reporting in Spanish, with large text on a small phone', async ({
  openPhone,
}) => {
  const { page } = await openPhone({
    viewport: VIEWPORTS.small,
    preferences: { language: 'es' },
    signedInAs: createEmail(),
  });
  await scaleText(page, 1.3);
  await tapButton(page, 'Reportar');
  await captureScreen(page, 'report-types-small');
  await disableCountdowns(page);
  await tapButton(page, 'Peligro');
  await captureScreen(page, 'report-refinement-small');
  await tapButton(page, 'Cancelar');
  await tapButton(page, 'Cerrar');
  await openSamplePothole(page);
  await captureScreen(page, 'alert-detail-small');
});

test('moderator pages', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: MODERATOR_EMAIL });
  const { page } = phone;
  await captureLoading(page, 'moderation-loading', /api\/moderation/, () =>
    openMenuPage(page, 'Moderation queue')
  );
  await expect(page.getByText('2 flags')).toBeVisible();
  await captureScreen(page, 'moderation-queue');
  for (const name of ['Ice', 'Hidden police']) {
    await tapButton(page.getByRole('group', { name, exact: true }), 'Keep');
  }
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await phone.setOnline(false);
  await tapButton(page, 'Check again');
  await captureScreen(page, 'moderation-empty-offline');
  await phone.setOnline(true);

  await page.reload();
  await openMenuPage(page, 'Voice packs');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'voice-packs-empty');
  await tapButton(page, 'Add a voice pack');
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor pilot');
  await captureScreen(page, 'voice-pack-form');
  await chooseClips(page, ['take_2.wav', 'maneuver_left.wav']);
  await tapButton(page, 'Upload');
  await page.getByText('This name matches no prompt.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'voice-pack-refused');
  await tapButton(page, 'Remove take_2.wav');
  await tapButton(page, 'Upload');
  await expect(page.getByText('Harbor pilot')).toBeVisible();
  await captureScreen(page, 'voice-packs');
  await goBack(page);
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Voice');
  await expect(page.getByText('Harbor pilot')).toBeVisible();
  await captureScreen(page, 'settings-voice-recorded');
  await goBack(page);
  await goBack(page);
  await openMenuPage(page, 'Voice packs');
  await tapButton(page, 'Delete Harbor pilot');
  await tapButton(page, 'Delete');
  await expect(page.getByText('Harbor pilot')).toHaveCount(0);
});
