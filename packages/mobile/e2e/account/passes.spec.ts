import { expect, test } from '../support/fixtures';
import {
  findButton,
  findHeading,
  openMenuPage,
  tapButton,
} from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { addPass, deletePass } from './passSteps';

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
  await tapButton(page, 'Save pass');
  await expect(findButton(page, /^Annual vignette/)).toContainText(
    'Valid until'
  );

  await deletePass(page, /^Annual vignette/);
  await expect(findHeading(page, 'Unlock faster routes')).toBeVisible();
});
