// The Drive screen in each of its states and layouts.

import {
  driveToRefresh,
  getActiveRoute,
  getPoseAt,
  getTripEstimate,
  skipToOffset,
  startAirportDrive,
} from '../driving/driveSteps';
import { createJam } from '../driving/trafficJam';
import { chooseFirstResult } from '../planning/planningSteps';
import { openReportSheet, reportAsAnotherDriver } from '../reports/reportSteps';
import { getStopRows } from '../stops/stopSteps';
import { captureScreen, scaleText, VIEWPORTS } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { tapButton } from '../support/screenSteps';

/** Stops 350 m before a turn with several lanes, with police reported ahead. */
async function approachTurn(phone: Phone, minLaneCount = 2): Promise<void> {
  await startAirportDrive(phone);
  const route = await getActiveRoute(phone);
  const { startM } = route.steps.find(
    step => step.spokenText && step.lanes.length >= minLaneCount
  )!;
  await reportAsAnotherDriver(phone.page, {
    type: 'police',
    ...getPoseAt(route, startM - 150),
  });
  await skipToOffset(phone, startM - 370);
  await phone.driveFor(1);
  await expect(phone.page.getByText(/^Police in/)).toBeVisible();
}

test('guidance @readme', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await approachTurn(phone, 3);
  await captureScreen(page, 'drive');

  await getTripEstimate(page).click();
  await tapButton(page, 'Add stop');
  await chooseFirstResult(page, 'Portones Shopping');
  await expect(page.getByText('New route')).toBeVisible();
  await getTripEstimate(page).click();
  await expect(page.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await captureScreen(page, 'drive-details');

  await tapButton(page, 'Overview');
  await tapButton(page, 'Sound on');
  await captureScreen(page, 'drive-overview');

  await tapButton(page, 'End drive');
  await captureScreen(page, 'drive-end');
});

test('faster route, speeding and audio @readme', async ({ openPhone }) => {
  const phone = await openPhone({ preferences: { isAudioAppLinked: true } });
  const { page } = phone;
  await startAirportDrive(phone);
  const route = await getActiveRoute(phone);
  // The crawling drivers must outweigh the simulated ones on the same road.
  await Promise.all(Array.from({ length: 7 }, () => createJam(page, route)));
  await phone.setSpeed(41);
  await driveToRefresh(phone);
  await expect(page.getByText(/^Faster route/)).toBeVisible();
  await phone.setSpeed(72);
  await phone.driveFor(4);
  await captureScreen(page, 'drive-faster-route');
});

test('roundabout and arrival', async ({ openPhone }) => {
  const phone = await openPhone();
  await startAirportDrive(phone);
  const { steps } = await getActiveRoute(phone);
  await skipToOffset(
    phone,
    steps.findLast(step => step.roundabout)!.startM - 100
  );
  await captureScreen(phone.page, 'drive-roundabout');
  await skipToOffset(phone, Infinity);
  await expect(phone.page.getByText('You’ve arrived')).toBeVisible();
  await captureScreen(phone.page, 'drive-arrival');
});

test('landscape', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: VIEWPORTS.landscape });
  await approachTurn(phone);
  await captureScreen(phone.page, 'drive-landscape');
  await openReportSheet(phone.page);
  await captureScreen(phone.page, 'report-locked-landscape');
  await tapButton(phone.page, 'I’m a passenger');
  await captureScreen(phone.page, 'report-types-landscape');
  await tapButton(phone.page, 'Close');
  await tapButton(phone.page, 'Search along route');
  await expect(getStopRows(phone.page).first()).toBeVisible();
  await captureScreen(phone.page, 'stops-landscape');
});

test('problems on a small phone', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: VIEWPORTS.small });
  const { page } = phone;
  await approachTurn(phone);
  await captureScreen(page, 'drive-small');

  await phone.setOnline(false);
  await phone.leaveRoute(80);
  await phone.driveFor(6);
  await expect(page.getByText('Off route')).toBeVisible();
  await captureScreen(page, 'drive-off-route');

  await phone.setGps(false);
  await phone.driveFor(6);
  await expect(page.getByText('Searching for GPS')).toBeVisible();
  await scaleText(page, 1.3);
  await captureScreen(page, 'drive-gps-lost-large-text');
});
