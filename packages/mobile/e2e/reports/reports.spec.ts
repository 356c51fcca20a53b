import { DEMO_POSES } from '../../dev/device/demoPoses';
import { completeSignIn } from '../account/signInSteps';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import {
  countAlertPins,
  getAlertDetail,
  getReportSheet,
  listServerReports,
  openAlertDetail,
  openReportSheet,
  reportAsAnotherDriver,
  sendReport,
} from './reportSteps';

const DELIVERY_TIMEOUT_MS = 10_000;

test('the Report Sheet is locked at 60 km/h until the user is a passenger', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const sheet = getReportSheet(phone.page);
  await phone.setSpeed(60);
  await expect(
    phone.page.getByRole('button', { name: 'Report' })
  ).toBeVisible();
  await phone.driveFor(2);
  await openReportSheet(phone.page);

  await expect(sheet).toContainText('Locked while you drive');
  await expect(sheet.getByRole('button', { name: 'Hazard' })).toBeHidden();
  await tapButton(sheet, 'I’m a passenger');
  await expect(sheet.getByRole('button', { name: 'Hazard' })).toBeVisible();
});

test('a police report reaches a second user within 10 s with a count of 1', async ({
  openPhone,
}) => {
  const { page: reporter } = await openPhone({ signedInAs: createEmail() });
  const { page: viewer } = await openPhone();
  expect(await countAlertPins(viewer)).toBe(0);

  await sendReport(reporter, 'Police');

  await expect
    .poll(() => countAlertPins(viewer), { timeout: DELIVERY_TIMEOUT_MS })
    .toBe(1);
  const [report] = await listServerReports(viewer);
  await openAlertDetail(viewer, report!);
  await expect(getAlertDetail(viewer).getByRole('heading')).toHaveText(
    'Police'
  );
  await expect(viewer.getByLabel('1 driver reported')).toBeVisible();
});

test('three "not there" votes remove a report from every map', async ({
  openPhone,
}) => {
  const openVoter = async () =>
    (await openPhone({ signedInAs: createEmail() })).page;
  const pages = await Promise.all([openVoter(), openVoter(), openVoter()]);
  const report = await reportAsAnotherDriver(pages[0]);

  for (const page of pages) {
    await openAlertDetail(page, report);
    await tapButton(getAlertDetail(page), 'Not there');
    await expect(getAlertDetail(page)).toContainText(
      /You said it’s not there|has ended/
    );
  }

  for (const page of pages) {
    await expect(getAlertDetail(page)).toContainText('This alert has ended');
    await expect.poll(() => countAlertPins(page)).toBe(0);
  }
});

test('camera tiles are absent in a country without camera alerts', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const sheet = getReportSheet(phone.page);
  await openReportSheet(phone.page);
  await expect(sheet.getByRole('button', { name: /camera/ })).toHaveCount(2);
  await tapButton(sheet, 'Close');

  await phone.evaluate(({ car }, pose) => car.moveTo(pose), DEMO_POSES.zurich);
  await phone.driveFor(1);
  await openReportSheet(phone.page);

  await expect(sheet.getByRole('button', { name: 'Hazard' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: /camera/ })).toHaveCount(0);
});

test('a guest signs in and returns to the report', async ({ openPhone }) => {
  const { page } = await openPhone();
  await openReportSheet(page);
  await tapButton(page, 'Crash');
  await completeSignIn(page);

  await expect
    .poll(() => listServerReports(page))
    .toMatchObject([{ type: 'accident' }]);
});
