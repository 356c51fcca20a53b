import { expect, test } from '../support/fixtures';
import { answerDialog, findButton, tapButton } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import { openPrivacy, readAuthorization } from './accountSteps';

test('deleting the account signs the user out and leaves a pending deletion request', async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await openPrivacy(page);
  const authorization = await readAuthorization(phone);

  await tapButton(page, 'Delete account');
  const deletion = page.waitForResponse(
    response => response.request().method() === 'DELETE'
  );
  await answerDialog(page, 'Delete account');

  expect(await (await deletion).json()).toMatchObject({ status: 'pending' });
  await expect(page.getByText('your account is being deleted')).toBeVisible();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  expect((await page.request.get('/api/me', authorization)).status()).toBe(401);
});

test('the three privacy settings reach the server', async ({ openPhone }) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await openPrivacy(page);

  for (const name of [
    'Visibility to others',
    'Anonymous reports',
    'Location history',
  ]) {
    await page.getByRole('switch', { name }).click();
  }

  const authorization = await readAuthorization(phone);
  await expect
    .poll(async () => (await page.request.get('/api/me', authorization)).json())
    .toMatchObject({
      shareLocation: true,
      anonymousReports: false,
      keepHistory: true,
    });
});
