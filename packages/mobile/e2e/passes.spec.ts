import {
  addPass,
  answerDialog,
  findButton,
  findHeading,
  goBack,
} from './support/account';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openMenuPage, signIn } from './support/signIn';

/** `phone` is signed in and shows Passes. */
const test = base.extend<{ phone: Phone }>({
  async phone({ openPhone }, provide) {
    const phone = await openPhone();
    await signIn(phone.page);
    await openMenuPage(phone.page, 'Passes');
    await provide(phone);
  },
});

test('a pass is added, renewed, renamed and deleted', async ({
  phone: { page },
}) => {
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

test('an expiring pass counts down and has a reminder', async ({ phone }) => {
  await addPass(phone.page, { kind: 'HOV lanes', remainingDays: 5 });

  await expect(findButton(phone.page, /^Carpool permit/)).toContainText(
    'Expires in 5 days'
  );
  expect(
    await phone.evaluate(({ device }) => [
      ...device.scheduledNotifications.values(),
    ])
  ).toMatchObject([{ title: 'Carpool permit expires today' }]);
});

test('leaving the editor asks before typed text is discarded', async ({
  phone: { page },
}) => {
  await findButton(page, 'Add a pass').click();
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill('Company car');

  await goBack(page);
  await answerDialog(page, 'Keep editing');
  await expect(nameField).toHaveValue('Company car');

  await goBack(page);
  await answerDialog(page, 'Discard');
  await expect(findHeading(page, 'Unlock faster routes')).toBeVisible();
});

test('a save that failed offline succeeds on retry', async ({ phone }) => {
  const { page } = phone;
  await findButton(page, 'Add a pass').click();
  await expect(page.getByRole('radio', { name: 'Uruguay' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Name' }).fill('Company car');
  await phone.setOnline(false);
  await findButton(page, 'Save pass').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Clearway');

  await phone.setOnline(true);
  await findButton(page, 'Retry').click();

  await expect(findButton(page, /^Company car/)).toBeVisible();
});
