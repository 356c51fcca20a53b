// Guidance along the route from Pocitos to the airport.

import { AIRPORT_QUERY, openPreview, tapGo } from '../planning/planningSteps';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/screenSteps';
import {
  driveToOffset,
  findLaneTurn,
  getActiveRoute,
  getManeuverBanner,
  getTripEstimate,
  skipToOffset,
  startAirportDrive,
} from './driveSteps';

test('a driver is guided from Pocitos to the airport', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await openPreview(page, AIRPORT_QUERY);
  await phone.driveFor(1);
  await tapGo(page);
  await expect(getManeuverBanner(page)).toBeVisible();

  const { turn } = await findLaneTurn(phone);
  await driveToOffset(phone, turn.startM - 50);
  await expect(getManeuverBanner(page)).toContainText(turn.roadName);
  await expect(page.getByLabel(/^Use lane /)).toBeVisible();

  const tripUpdate = page.waitForResponse(
    response =>
      response.request().method() === 'PATCH' &&
      response.url().includes('/trips/'),
    { timeout: 0 }
  );
  await skipToOffset(phone, (await getActiveRoute(phone)).distanceM - 300);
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
  const { speedLimits } = await getActiveRoute(phone);
  await skipToOffset(
    phone,
    speedLimits.find(({ value }) => value === 50)!.startM
  );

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
  await phone.evaluate(({ device }) => (device.timeMs += 180_000));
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
  const { turn, next } = await findLaneTurn(phone);
  await skipToOffset(phone, turn.startM + 20);
  await expect(phone.page.getByText('Traffic not live')).toBeVisible();
  await expect(
    getManeuverBanner(phone.page).getByLabel(next.spokenText!, { exact: true })
  ).toBeVisible();
});

test('a drive resumes after a restart without the server', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  const { turn, next } = await findLaneTurn(phone);
  await skipToOffset(phone, turn.startM + 20);

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(
    getManeuverBanner(page).getByLabel(next.spokenText!, { exact: true })
  ).toBeVisible();
});

test('a muted drive speaks no prompt', async ({ openPhone }) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  await tapButton(phone.page, 'Sound on');
  await phone.page.getByRole('radio', { name: 'Muted' }).click();
  const spokenTexts = await phone.listSpokenTexts();
  await skipToOffset(phone, (await findLaneTurn(phone)).turn.startM - 50);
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
