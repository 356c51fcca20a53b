// Guidance along the route from Pocitos to the airport.

import {
  AIRPORT_ROUTE_M,
  driveToOffset,
  getManeuverBanner,
  getTripEstimate,
  skipToOffset,
  startAirportDrive,
} from './support/drive';
import { expect, test } from './support/fixtures';
import { tapButton } from './support/reports';

test('a driver is guided from Pocitos to the airport', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);

  await driveToOffset(phone, AIRPORT_ROUTE_M.turnWithLanes - 200);
  await expect(getManeuverBanner(page)).toContainText('Hipólito Yrigoyen');
  await expect(page.getByLabel(/^Use lane .* of 4/)).toBeVisible();

  const tripUpdate = page.waitForResponse(
    response =>
      response.request().method() === 'PATCH' &&
      response.url().includes('/trips/'),
    { timeout: 0 }
  );
  await driveToOffset(phone, Infinity);
  await expect(
    page.getByRole('heading', { name: 'You’ve arrived' })
  ).toBeVisible();
  expect(await (await tripUpdate).json()).toMatchObject({ status: 'arrived' });
  await expect
    .poll(() => phone.listSpokenTexts())
    .toContain('You have arrived.');

  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});

test('under a limit of 50, the speed warning shows at 56 km/h and not at 54', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  await skipToOffset(phone, AIRPORT_ROUTE_M.limit50 + 50);

  await phone.setSpeed(54);
  await phone.driveFor(6);
  await expect(
    phone.page.getByLabel('Speed 54 km/h. Speed limit 50', { exact: true })
  ).toBeVisible();

  await phone.setSpeed(56);
  await phone.driveFor(4);
  await expect(
    phone.page.getByLabel('Speed 56 km/h. Speed limit 50. Over the speed limit')
  ).toBeVisible();
});

test('without GPS, Drive says so and freezes the ETA', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  const estimate = await getTripEstimate(page).textContent();

  await phone.setGps(false);
  await phone.driveFor(180);
  await expect(page.getByText('Searching for GPS')).toBeVisible();
  await expect(getTripEstimate(page)).toHaveText(estimate!);

  await phone.setGps(true);
  await phone.driveFor(1);
  await expect(page.getByText('Searching for GPS')).toBeHidden();
  await expect(getTripEstimate(page)).not.toHaveText(estimate!);
});

test('guidance continues offline', async ({ openPhone }) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  await phone.setOnline(false);
  await skipToOffset(phone, AIRPORT_ROUTE_M.turnWithLanes + 100);
  await expect(phone.page.getByText('Traffic not live')).toBeVisible();
  await expect(getManeuverBanner(phone.page)).toContainText('Avenida Italia');
});

test('a drive resumes after a restart without the server', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await skipToOffset(phone, AIRPORT_ROUTE_M.turnWithLanes + 100);

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(getManeuverBanner(page)).toContainText('Avenida Italia');
});

test('a muted drive speaks no prompt', async ({ openPhone }) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  await tapButton(phone.page, 'Sound on');
  await phone.page.getByRole('radio', { name: 'Muted' }).click();
  const spokenTexts = await phone.listSpokenTexts();
  await skipToOffset(phone, AIRPORT_ROUTE_M.turnWithLanes - 100);
  expect(await phone.listSpokenTexts()).toEqual(spokenTexts);
});

test('the audio app is linked and controlled from Drive', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await tapButton(page, 'Audio controls');
  await tapButton(page, 'Connect');
  await tapButton(page, 'Next track');
  await expect(page.getByText('Songs for the coast road')).toBeVisible();
  await tapButton(page, 'Pause');
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('Share ETA names the destination and the arrival time', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  await getTripEstimate(phone.page).click();
  await tapButton(phone.page, 'Share ETA');
  expect(await phone.evaluate(({ device }) => device.sharedTexts)).toEqual([
    expect.stringMatching(/Aeropuerto.* arrive at \d\d:\d\d\.$/),
  ]);
});

test('ending a drive returns to the map', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await tapButton(page, 'End drive');
  await tapButton(page, 'End');
  await expect(page.getByRole('button', { name: 'Where to?' })).toBeVisible();
});
