import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { openMenuPage, tapButton } from '../support/screenSteps';
import { MODERATOR_EMAIL } from '../support/sessions';
import { chooseClips } from './voicePackSteps';

async function uploadVoicePack(
  page: Page,
  name: string,
  fileNames: string[]
): Promise<void> {
  await openMenuPage(page, 'Voice packs');
  await tapButton(page, 'Add a voice pack');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await chooseClips(page, fileNames);
  await tapButton(page, 'Upload');
}

test('a moderator publishes a voice pack and deletes it again', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ signedInAs: MODERATOR_EMAIL });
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
  const { page } = await openPhone({ signedInAs: MODERATOR_EMAIL });

  await uploadVoicePack(page, 'Harbor', ['maneuver_left.wav', 'take_2.wav']);

  await expect(page.getByText('This name matches no prompt.')).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
    'Harbor'
  );
});
