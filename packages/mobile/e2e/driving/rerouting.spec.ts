// Every reason for which the route changes during a drive.

import {
  AIRPORT_QUERY,
  chooseFirstResult,
  driveTo,
} from '../planning/planningSteps';
import { reportAsAnotherDriver } from '../reports/reportSteps';
import { expect, test } from '../support/fixtures';
import { listDrawnFeatures } from '../support/mapSteps';
import { tapButton } from '../support/screenSteps';
import { createEmail } from '../support/sessions';
import {
  driveToRefresh,
  getActiveRoute,
  getPoseAt,
  getTripEstimate,
  skipToOffset,
  startAirportDrive,
} from './driveSteps';
import { createJam } from './trafficJam';

test('6 s at 80 m off route bring a new route and a new ETA', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  await skipToOffset(phone, 500);
  const oldRoute = await getActiveRoute(phone);

  await phone.leaveRoute(80);
  await phone.driveFor(6);

  await expect(page.getByText('New route')).toBeVisible();
  const { geometry, durationS } = await getActiveRoute(phone);
  expect(geometry).not.toBe(oldRoute.geometry);
  await expect(getTripEstimate(page)).toContainText(
    `${Math.round(durationS / 60)} min`
  );
});

test('three slow drivers ahead show as heavy traffic and reroute a fourth', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  const jammedRoute = await getActiveRoute(phone);
  await createJam(page, jammedRoute);

  await driveToRefresh(phone);
  await expect(page.getByText(/^Faster route: \d+ min saved/)).toBeVisible();
  await expect(page.getByText(/^Traffic on /)).toBeVisible();
  expect((await getActiveRoute(phone)).geometry).not.toBe(jammedRoute.geometry);

  await getTripEstimate(page).click();
  await tapButton(page, 'Overview');
  await expect
    .poll(async () =>
      JSON.stringify(await listDrawnFeatures(page, 'traffic-line'))
    )
    .toMatch(/heavy|standstill/);
});

test('a confirmed closure ahead reroutes without waiting for a refresh', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await startAirportDrive(phone);
  const pose = getPoseAt(await getActiveRoute(phone), 1800);
  // The app repeats its request after 5 s of fixes, in case the socket has
  // delivered the closure before routing applied it.
  await phone.setSpeed(0);
  await phone.resumeClock();

  await reportAsAnotherDriver(page, { type: 'closure', ...pose });
  await reportAsAnotherDriver(page, { type: 'closure', ...pose });

  await expect(page.getByText(/^Taking a detour/)).toBeVisible();
});

test('a stop is added through Search and removed again', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  const countStops = async () =>
    (await getActiveRoute(phone)).steps.filter(
      step => step.maneuver === 'arrive_stop'
    ).length;
  await startAirportDrive(phone);

  await getTripEstimate(page).click();
  await tapButton(page, 'Add stop');
  await chooseFirstResult(page, 'Montevideo Shopping');
  await expect.poll(countStops).toBe(1);

  await getTripEstimate(page).click();
  await page.getByRole('button', { name: /^Remove/ }).click();
  await expect.poll(countStops).toBe(0);
});

test('the server accepts the fixes of a driver who shares them', async ({
  openPhone,
}) => {
  const phone = await openPhone({ signedInAs: createEmail() });
  const { page } = phone;
  await driveTo(page, AIRPORT_QUERY);
  // The server refuses fixes from the future, so the drive starts in the past.
  await phone.evaluate(({ car, device }) => {
    car.timeRate.set(0);
    device.timeMs -= 100_000;
  });
  await tapButton(page, 'Share my speed');
  await expect(getTripEstimate(page)).toBeVisible();

  const upload = page.waitForResponse('**/traffic/probes');
  await skipToOffset(phone, 900);
  expect((await upload).status()).toBe(202);
});
