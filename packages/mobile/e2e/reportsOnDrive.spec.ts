import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { AIRPORT_QUERY, driveTo } from './support/planning';
import {
  listServerReports,
  reportAsAnotherDriver,
  sendReport,
  tapButton,
} from './support/reports';
import { signIn } from './support/signIn';

async function startSignedInDrive(phone: Phone): Promise<void> {
  await signIn(phone.page);
  await phone.setSpeed(0);
  await driveTo(phone.page, AIRPORT_QUERY);
  await tapButton(phone.page, 'Not now');
  await expect.poll(() => phone.listSpokenTexts()).not.toEqual([]);
}

async function reportPoliceAhead(
  phone: Phone,
  distanceM: number
): Promise<void> {
  const pose = await phone.evaluate(
    ({ car }, value) => car.getPoseAhead(value),
    distanceM
  );
  await reportAsAnotherDriver(phone.page, { type: 'police', ...pose });
}

test('in airplane mode guidance continues, and a queued report is posted on reconnect', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startSignedInDrive(phone);
  await phone.setOnline(false);
  await expect(page.getByText('Traffic not live')).toBeVisible();

  await sendReport(page, 'Hazard');
  await expect(page.getByLabel('1 report waiting to send')).toBeVisible();
  const promptCount = (await phone.listSpokenTexts()).length;
  await phone.setSpeed(40);
  await phone.driveFor(45);
  expect((await phone.listSpokenTexts()).length).toBeGreaterThan(promptCount);
  expect(await listServerReports(page)).toEqual([]);

  await phone.setOnline(true);
  await expect
    .poll(() => listServerReports(page))
    .toMatchObject([{ type: 'hazard', reporterCount: 1 }]);
  await expect(page.getByLabel('waiting to send')).toBeHidden();
  await expect(page.getByText('Traffic not live')).toBeHidden();
});

test('an alert ahead is shown, and spoken once', async ({ openPhone }) => {
  const phone = await openPhone();
  const banner = phone.page.getByText(/^Police in /);
  await startSignedInDrive(phone);
  await reportPoliceAhead(phone, 600);
  await phone.setSpeed(40);

  await phone.driveFor(20);
  await expect(banner).toBeVisible();
  await phone.driveFor(40);
  await expect(banner).toBeHidden();

  const spokenTexts = await phone.listSpokenTexts();
  expect(spokenTexts.filter(text => /police/i.test(text))).toHaveLength(1);
});

test('one tap confirms an alert after passing it', async ({ openPhone }) => {
  const phone = await openPhone();
  await startSignedInDrive(phone);
  await reportPoliceAhead(phone, 250);
  await phone.setSpeed(40);
  await phone.driveFor(8);
  await expect(phone.page.getByText(/^Police in /)).toBeVisible();
  await phone.driveFor(18);

  await tapButton(phone.page, 'Still there');

  await expect
    .poll(() => listServerReports(phone.page))
    .toMatchObject([{ upVotes: 1 }]);
});
