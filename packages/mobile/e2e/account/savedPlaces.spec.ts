import { expect, test } from '../support/fixtures';
import {
  answerDialog,
  findButton,
  findHeading,
  openMenuPage,
  tapButton,
} from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { choosePlaceToSave } from './accountSteps';

test('a saved place is added, renamed and deleted', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openMenuPage(page, 'Saved places');

  await tapButton(page, 'Add home');
  await choosePlaceToSave(page, 'Teatro Solís');
  await tapButton(page, 'Rename Home');
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Flat</b>');
  await answerDialog(page, 'Save');
  await expect(findButton(page, /^<b>Flat<\/b>.*Teatro Solís/)).toBeVisible();

  await tapButton(page, 'Delete <b>Flat</b>');
  await answerDialog(page, 'Delete');
  await expect(findHeading(page, 'Get home in one tap')).toBeVisible();
});
