import { expect, test } from '../support/fixtures';
import {
  answerDialog,
  findButton,
  findHeading,
  openMenuPage,
} from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { addPass } from './accountSteps';

test('a pass is added, renewed, renamed and deleted', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openMenuPage(page, 'Passes');
  await addPass(page, {
    kind: 'Vignette',
    region: 'Austria',
    remainingDays: -3,
  });
  const addedPass = findButton(page, /^Austria vignette/);
  await expect(addedPass).toContainText('Expired');

  await addedPass.click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Annual vignette');
  await findButton(page, 'Save pass').click();
  const renewedPass = findButton(page, /^Annual vignette/);
  await expect(renewedPass).toContainText('Valid until');

  await renewedPass.click();
  await findButton(page, 'Delete pass').click();
  await answerDialog(page, 'Delete');
  await expect(findHeading(page, 'Unlock faster routes')).toBeVisible();
});
