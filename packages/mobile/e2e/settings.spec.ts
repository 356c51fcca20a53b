import {
  answerDialog,
  findButton,
  findHeading,
  goBack,
  openSetting,
} from './support/account';
import { expect, test } from './support/fixtures';
import { openMenuPage, signIn } from './support/signIn';

test('settings changed offline follow the user to a second phone', async ({
  openPhone,
}) => {
  const firstPhone = await openPhone();
  const { page } = firstPhone;
  const email = await signIn(page);
  await openMenuPage(page, 'Settings');
  await firstPhone.setOnline(false);
  await page.getByRole('switch', { name: 'Car display' }).click();
  await openSetting(page, 'Units');
  await page.getByRole('radio', { name: 'Miles' }).click();
  const upload = page.waitForResponse(
    response => response.request().method() === 'PATCH'
  );
  await firstPhone.setOnline(true);
  await upload;

  const { page: secondPage } = await openPhone();
  await signIn(secondPage, email);
  await openMenuPage(secondPage, 'Settings');

  await expect(findButton(secondPage, /^Units/)).toContainText('Miles');
  await expect(
    secondPage.getByRole('switch', { name: 'Car display' })
  ).not.toBeChecked();
});

test('the speed offset stays between 0 and 20 percent', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ preferences: { speedOffsetPct: 19 } });
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Speed warning');

  await findButton(page, 'Increase').click();
  await expect(page.getByRole('radio', { name: '20%' })).toBeChecked();
  await expect(findButton(page, 'Increase')).toBeDisabled();

  await page.getByRole('radio', { name: '0%', exact: true }).click();
  await expect(findButton(page, 'Decrease')).toBeDisabled();
});

test('a disabled alert type stays off after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Alerts');
  await page.getByRole('switch', { name: 'Police' }).click();

  await phone.evaluate(({ store }) => store.flushStorage());
  await page.reload();

  await openMenuPage(page, 'Settings');
  await expect(findButton(page, /^Alerts/)).toContainText('10 of 11 on');
});

test('choosing a country that bans camera alerts hides their setting', async ({
  openPhone,
}) => {
  const { page } = await openPhone();
  await openMenuPage(page, 'Settings');
  const cameraSwitch = page.getByRole('switch', { name: 'Camera alerts' });
  await expect(cameraSwitch).toBeVisible();

  await openSetting(page, 'Country');
  await page.getByLabel('Search countries').fill('turkiye');
  await page.getByRole('radio', { name: 'Türkiye' }).click();

  await expect(findButton(page, /^Country/)).toContainText('Türkiye');
  await expect(cameraSwitch).toBeHidden();
});

test('the language changes at once', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openMenuPage(page, 'Settings');
  await openSetting(page, 'Language');

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(findHeading(page, 'Idioma')).toBeVisible();
});

test('a new display name shows in the menu', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);
  await openMenuPage(page, 'Settings');

  await openSetting(page, 'Display name');
  await page.getByRole('textbox', { name: 'Name' }).fill('Night owl');
  await answerDialog(page, 'Save');

  await goBack(page);
  await findButton(page, 'Menu').click();
  await expect(page.getByRole('dialog')).toContainText('Night owl');
});

test('signing out returns to guest mode', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);
  await openMenuPage(page, 'Settings');

  await findButton(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');

  await expect(page.getByText('You’re signed out')).toBeVisible();
  await expect(findButton(page, 'Sign in')).toBeVisible();
});
