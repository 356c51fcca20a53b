// Map, Search, Route Preview and the departure time, in each of their states.

import { DEMO_POSES } from '../../dev/device/demoPoses';
import { completeSignIn } from '../account/signInSteps';
import {
  getTimeSheet,
  openTimeSheet,
  pickTime,
} from '../planning/plannedTimeSteps';
import {
  AIRPORT_QUERY,
  chooseDestination,
  chooseFirstResult,
  openPreview,
  returnToMap,
  typeQuery,
  waitForRoutes,
} from '../planning/planningSteps';
import {
  captureLoading,
  captureScreen,
  scaleText,
  VIEWPORTS,
} from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { dropPin, getMap } from '../support/mapSteps';

const AVENIDA_BRASIL = { lat: -34.9125, lng: -56.1505, headingDeg: 150 };

test('map and search @readme', async ({ openPhone }) => {
  const phone = await openPhone({ pose: AVENIDA_BRASIL });
  const { page } = phone;
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-guest');
  await dropPin(page, { lat: -34.9108, lng: -56.1525 });
  await captureScreen(page, 'map-dropped-pin');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show my location' }).click();

  await page.getByRole('button', { name: 'Add home' }).click();
  await completeSignIn(page);
  await captureScreen(page, 'search-start');
  await chooseFirstResult(page, 'Estadio Centenario');
  await page.getByRole('button', { name: 'Add work' }).click();
  await chooseFirstResult(page, 'Portones Shopping');
  await openPreview(page, 'Teatro Solis');
  await returnToMap(page);
  await expect(
    page.getByRole('button', { name: /^Work \d+ min/ })
  ).toBeVisible();
  await expect(page.getByText('Work saved')).toBeHidden();
  await captureScreen(page, 'map');

  await page.getByRole('button', { name: 'Where to?' }).click();
  await captureScreen(page, 'search-saved-and-recent');
  await captureLoading(page, 'search-loading', /api\/search/, () =>
    page.getByRole('searchbox').fill('zzzz')
  );
  await typeQuery(page, 'zzzzqq');
  await captureScreen(page, 'search-empty');
  await typeQuery(page, 'portones');
  await captureScreen(page, 'search-saved-and-results');
  await typeQuery(page, 'carrasco');
  await captureScreen(page, 'search-results');
  await page
    .getByRole('button', { name: /^Save / })
    .first()
    .click();
  await page.getByRole('button', { name: /is saved/ }).click();
  await captureScreen(page, 'search-delete-saved');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: /is saved/ })).toBeHidden();
  await expect(page.getByText(/ deleted$/)).toBeHidden();
  await phone.setOnline(false);
  await typeQuery(page, 'carrasco hotel');
  await captureScreen(page, 'search-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'map-offline');
});

test('route preview @readme', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await openPreview(page, AIRPORT_QUERY);
  await captureScreen(page, 'preview');

  await openTimeSheet(page);
  await pickTime(page, -1, '08:00');
  await captureScreen(page, 'preview-time-invalid');
  await pickTime(page, 2, '08:00');
  await expect(getTimeSheet(page).getByRole('status')).toContainText('08:00');
  await captureScreen(page, 'preview-time');
  await page.getByRole('button', { name: 'Set time' }).click();
  await waitForRoutes(page);
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect(page.getByRole('button', { name: 'Reminder on' })).toBeVisible();
  await captureScreen(page, 'preview-planned');
  await returnToMap(page);
  await captureScreen(page, 'map-planned-trip');

  await openPreview(page, AIRPORT_QUERY);
  for (const stop of ['Montevideo Shopping', 'Portones Shopping']) {
    await page.getByRole('button', { name: 'Add a stop' }).click();
    await chooseFirstResult(page, stop);
    await waitForRoutes(page);
  }
  await phone.setOnline(false);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'preview-stops-offline');
});

// The capture can outlast the request's timeout, so no step awaits the response.
test('routes that are loading', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.plazaIndependencia });
  await captureLoading(page, 'preview-loading', /api\/routes/, () =>
    chooseDestination(page, 'Fortaleza General Artigas')
  );
});

test('routes that need a pass', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.plazaIndependencia });
  await openPreview(page, 'Fortaleza General Artigas');
  await captureScreen(page, 'preview-hidden-route');
  await returnToMap(page);
  await chooseDestination(page, 'Plaza Cagancha');
  await expect(page.getByText('inside a restricted zone')).toBeVisible();
  await captureScreen(page, 'preview-destination-in-zone');
});

test('without location', async ({ openPhone }) => {
  const { page } = await openPhone({ permission: 'denied' });
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-location-denied');
  await page.getByRole('button', { name: 'Set a start point' }).click();
  await chooseFirstResult(page, 'Estadio Centenario');
  await openPreview(page, 'Teatro Solis');
  await captureScreen(page, 'preview-location-denied');
});

test('outside the covered region', async ({ openPhone }) => {
  const { page } = await openPhone({ pose: DEMO_POSES.zurich });
  await page.getByRole('button', { name: 'Show area' }).click();
  await captureScreen(page, 'map-outside-region');
  await chooseDestination(page, 'Teatro Solis');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'preview-not-covered');
});

test('small phone with large text', async ({ openPhone }) => {
  const { page } = await openPhone({ viewport: VIEWPORTS.small });
  await scaleText(page, 1.3);
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-small');
  await openPreview(page, AIRPORT_QUERY);
  await captureScreen(page, 'preview-small');
  await openTimeSheet(page);
  await expect(getTimeSheet(page).getByRole('status')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set time' })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page, 'preview-time-small');
});

test('large phone in Spanish', async ({ openPhone }) => {
  const phone = await openPhone({ viewport: VIEWPORTS.large, locale: 'es-UY' });
  const { page } = phone;
  await expect(getMap(page)).toBeVisible();
  await captureScreen(page, 'map-large');
  await page.getByRole('button', { name: '¿A dónde vas?' }).click();
  await page.getByRole('searchbox').fill(AIRPORT_QUERY);
  await page
    .getByRole('button', { name: /^Aeropuerto Internacional/ })
    .first()
    .click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'preview-large');
  await phone.driveFor(1);
  await page.getByRole('button', { name: 'Ir', exact: true }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'drive-large');
});
