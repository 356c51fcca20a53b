import { DEMO_POSES } from '../../dev/device/demoPoses';
import type { MapContainer } from '../../dev/map/BrowserMap';
import { expect, test } from '../support/fixtures';
import { getMap } from '../support/mapSteps';
import {
  answerDialog,
  findButton,
  findHeading,
  openMenuPage,
} from '../support/screenSteps';
import { createEmail, readMailedCode } from '../support/sessions';
import {
  choosePlaceToSave,
  openPrivacy,
  readAuthorization,
} from './accountSteps';
import { requestCode } from './signInSteps';

test('a fresh install centers the map on the device and prompts to add home', async ({
  openPhone,
}) => {
  const pose = DEMO_POSES.airport;
  const { page } = await openPhone({ isFreshInstall: true, pose });

  await findButton(page, 'Allow location').click();
  await findButton(page, 'Allow notifications').click();
  await findButton(page, 'Continue').click();
  await findButton(page, 'Continue as guest').click();

  const readCenter = () =>
    getMap(page).evaluate(({ browserMap }: MapContainer) =>
      browserMap!.map.getCenter().toArray()
    );
  await expect
    .poll(readCenter)
    .toEqual([expect.closeTo(pose.lng, 3), expect.closeTo(pose.lat, 3)]);
  await openMenuPage(page, 'Saved places');
  await expect(findHeading(page, 'Get home in one tap')).toBeVisible();
  await expect(findButton(page, 'Add home')).toBeVisible();
});

test.describe('sign-in', () => {
  test('the right code works after a wrong one', async ({ openPhone }) => {
    const { page } = await openPhone();
    const email = createEmail();
    await openMenuPage(page, 'Sign in');
    await requestCode(page, email);
    const code = await readMailedCode(page, email);

    await page
      .getByLabel('6-digit code')
      .fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toHaveText(
      'That code is wrong or has expired.'
    );
    await page.getByLabel('6-digit code').pressSequentially(code);

    await findButton(page, 'Menu').click();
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
});

test('a saved place is added, renamed and deleted', async ({ openPhone }) => {
  const { page } = await openPhone({ signedInAs: createEmail() });
  await openMenuPage(page, 'Saved places');

  await findButton(page, 'Add home').click();
  await choosePlaceToSave(page, 'Teatro Solís');
  await findButton(page, 'Rename Home').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('<b>Flat</b>');
  await answerDialog(page, 'Save');
  await expect(findButton(page, /^<b>Flat<\/b>.*Teatro Solís/)).toBeVisible();

  await findButton(page, 'Delete <b>Flat</b>').click();
  await answerDialog(page, 'Delete');
  await expect(findHeading(page, 'Get home in one tap')).toBeVisible();
});

test.describe('privacy', () => {
  test('deleting the account signs the user out and leaves a pending deletion request', async ({
    openPhone,
  }) => {
    const phone = await openPhone({ signedInAs: createEmail() });
    const { page } = phone;
    await openPrivacy(page);
    const authorization = await readAuthorization(phone);

    await findButton(page, 'Delete account').click();
    const deletion = page.waitForResponse(
      response => response.request().method() === 'DELETE'
    );
    await answerDialog(page, 'Delete account');

    expect(await (await deletion).json()).toMatchObject({ status: 'pending' });
    await expect(page.getByText('your account is being deleted')).toBeVisible();
    await expect(findButton(page, 'Sign in')).toBeVisible();
    expect((await page.request.get('/api/me', authorization)).status()).toBe(
      401
    );
  });

  test('the three settings reach the server', async ({ openPhone }) => {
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
      .poll(async () =>
        (await page.request.get('/api/me', authorization)).json()
      )
      .toMatchObject({
        shareLocation: true,
        anonymousReports: false,
        keepHistory: true,
      });
  });
});
