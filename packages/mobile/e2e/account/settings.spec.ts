import { expect, test } from '../support/fixtures';
import { findButton, openMenuPage } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { openSetting } from './accountSteps';
import { signIn } from './signInSteps';

test('settings changed offline follow the user to a second phone', async ({
  openPhone,
}) => {
  const signedInAs = createEmail();
  const firstPhone = await openPhone({ signedInAs });
  const { page } = firstPhone;
  await openMenuPage(page, 'Settings');
  await firstPhone.setOnline(false);
  await page.getByRole('switch', { name: 'Car display' }).click();
  await openSetting(page, 'Units');
  await page.getByRole('radio', { name: 'Miles' }).click();
  const upload = page.waitForResponse(
    response => response.request().postDataJSON()?.units === 'imperial'
  );
  await firstPhone.setOnline(true);
  await upload;

  const { page: secondPage } = await openPhone();
  await signIn(secondPage, signedInAs);
  await openMenuPage(secondPage, 'Settings');

  await expect(findButton(secondPage, /^Units/)).toContainText('Miles');
  await expect(
    secondPage.getByRole('switch', { name: 'Car display' })
  ).not.toBeChecked();
});
