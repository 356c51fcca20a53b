import { expect, test } from '../support/fixtures';
import { findButton, openMenuPage, tapButton } from '../support/screenSteps';
import { createEmail, readMailedCode } from '../support/sessions';
import { readAuthorization } from './accountSteps';
import { requestCode } from './signInSteps';

test('the right code works after a wrong one', async ({ openPhone }) => {
  const { page } = await openPhone();
  const email = createEmail();
  await openMenuPage(page, 'Sign in');
  await requestCode(page, email);
  const code = await readMailedCode(page.request, email);

  await page
    .getByLabel('6-digit code')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText(
    'That code is wrong or has expired.'
  );
  await page.getByLabel('6-digit code').pressSequentially(code);

  await tapButton(page, 'Menu');
  await expect(page.getByText(email)).toBeVisible();
});

test('a revoked session signs the user out with a notice', async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await expect(findButton(page, 'Menu')).toBeVisible();

  await page.request.delete(
    '/api/auth/sessions/current',
    await readAuthorization(phone)
  );

  await expect(page.getByText('Your session ended.')).toBeVisible();
});
