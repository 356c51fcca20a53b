import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  chooseClips,
  countAlertPins,
  getAlertDetail,
  MODERATOR_EMAIL,
  reportAsAnotherDriver,
  openAlertDetail,
  tapButton,
} from './support/reports';
import { completeSignIn, openMenuPage, signIn } from './support/signIn';

async function flagNewReport(page: Page): Promise<void> {
  await openAlertDetail(page, await reportAsAnotherDriver(page));
  await tapButton(page, 'Flag as false or abusive');
  await completeSignIn(page);
  await tapButton(page, 'Flag alert');
  await expect(getAlertDetail(page)).toContainText('Under review');
}

async function openModeratorPage(page: Page, name: string): Promise<void> {
  await signIn(page, MODERATOR_EMAIL);
  await openMenuPage(page, name);
}

async function uploadVoicePack(
  page: Page,
  name: string,
  fileNames: string[]
): Promise<void> {
  await openModeratorPage(page, 'Voice packs');
  await tapButton(page, 'Add a voice pack');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await chooseClips(page, fileNames);
  await tapButton(page, 'Upload');
}

test('a flagged report stays on the map until a moderator removes it', async ({
  openPhone,
}) => {
  const { page: driver } = await openPhone();
  await flagNewReport(driver);
  const { page: moderator } = await openPhone();
  await openModeratorPage(moderator, 'Moderation queue');
  await expect(
    moderator.getByRole('group', { name: 'Roadworks' })
  ).toContainText('1 flag');
  expect(await countAlertPins(driver)).toBe(1);

  await tapButton(moderator, 'Remove');
  await tapButton(moderator, 'Remove alert');

  await expect(moderator.getByText('Nothing to review')).toBeVisible();
  await expect.poll(() => countAlertPins(driver)).toBe(0);
});

test('a report that a moderator keeps leaves the queue and stays on the map', async ({
  openPhone,
}) => {
  const { page: driver } = await openPhone();
  await flagNewReport(driver);
  const { page: moderator } = await openPhone();
  await openModeratorPage(moderator, 'Moderation queue');

  await tapButton(moderator, 'Keep');

  await expect(moderator.getByText('Nothing to review')).toBeVisible();
  await expect(getAlertDetail(driver)).not.toContainText('Under review');
  expect(await countAlertPins(driver)).toBe(1);
});

test('a moderator publishes a voice pack and deletes it again', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  const name = `Voice ${randomUUID().slice(0, 8)}`;
  await uploadVoicePack(page, name, ['maneuver_left.wav', 'rerouting.wav']);
  await expect(page.getByText(name)).toBeVisible();

  await tapButton(page, `Delete ${name}`);
  await tapButton(page, 'Delete');

  await expect(page.getByText(name)).toHaveCount(0);
});

test('a misnamed clip is marked, and the form keeps its input', async ({
  openPhone,
}) => {
  const { page } = await openPhone();

  await uploadVoicePack(page, 'Harbor', ['maneuver_left.wav', 'take_2.wav']);

  await expect(page.getByText('This name matches no prompt.')).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Harbor'
  );
});
