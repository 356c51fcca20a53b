// Steps on the screens for fuel, charging, parking and price imports.

import { expect, type Locator, type Page } from '@playwright/test';
import { completeSignIn, signIn } from '../account/signInSteps';
import { driveToOffset, getManeuverBanner } from '../driving/driveSteps';
import { AIRPORT_QUERY, openPreview, tapGo } from '../planning/planningSteps';
import type { Phone } from '../support/Phone';
import { chooseFiles, openMenuPage, tapButton } from '../support/screenSteps';
import { MODERATOR_EMAIL } from '../support/sessions';

/** The forecourt of a station on 21 de Setiembre. */
export const STATION_POSE = { lat: -34.91361, lng: -56.16169, headingDeg: 90 };
/** A short drive from Pocitos, with several parking lots around it. */
const NEARBY_DESTINATION_QUERY = 'Marco Bruto 1400';

export const getStopRows = (page: Page): Locator =>
  page.getByRole('group', { name: 'Along your route' }).getByRole('button');

export const getParkingRows = (page: Page): Locator =>
  page.getByRole('group', { name: 'Parking lots' }).getByRole('button');

/** From Map to the fuel stations on the way to the airport. */
export async function openAlongRoute(page: Page): Promise<void> {
  await openPreview(page, AIRPORT_QUERY);
  await tapButton(page, 'Along your route');
  await expect(getStopRows(page).first()).toBeVisible();
}

/** From Map, for a phone at `STATION_POSE`. */
export async function requestPriceUpdate(page: Page): Promise<void> {
  await openAlongRoute(page);
  await getStopRows(page).filter({ hasText: 'nearby' }).click();
  await page
    .getByRole('button', { name: /^(Update prices|Add price)$/ })
    .click();
}

/** Signs a guest in on the way. */
export async function openPriceEditor(page: Page): Promise<void> {
  await requestPriceUpdate(page);
  await completeSignIn(page);
}

export async function savePetrolPrice(
  page: Page,
  price: string
): Promise<void> {
  await page.getByRole('textbox', { name: 'Petrol', exact: true }).fill(price);
  await tapButton(page, 'Save prices');
}

/** From Map to the arrival summary. */
export async function arriveNearParking(phone: Phone): Promise<void> {
  await openPreview(phone.page, NEARBY_DESTINATION_QUERY);
  await phone.driveFor(1);
  await tapGo(phone.page);
  await expect(getManeuverBanner(phone.page)).toBeVisible();
  await driveToOffset(phone, Infinity);
  await expect(getParkingRows(phone.page).first()).toBeVisible();
}

export async function openPriceImport(page: Page): Promise<void> {
  await signIn(page, MODERATOR_EMAIL);
  await openMenuPage(page, 'Import prices');
}

/** Chooses `prices.csv` with the given prices of the station at `STATION_POSE`. */
export async function chooseStationPriceFile(
  page: Page,
  pricesByFuelType: Record<string, string>
): Promise<void> {
  const { lat, lng } = STATION_POSE;
  const rows = Object.entries(pricesByFuelType).map(([fuelType, price]) =>
    [lat, lng, fuelType, price, new Date().toISOString()].join(';')
  );
  const lines = ['Lat;Lng;Fuel type;Price;Updated at', ...rows];
  await chooseFiles(page, /CSV, .* 20 MB/, [
    {
      name: 'prices.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\r\n')),
    },
  ]);
}

export async function importStationPrices(
  page: Page,
  pricesByFuelType: Record<string, string>
): Promise<void> {
  await chooseStationPriceFile(page, pricesByFuelType);
  await tapButton(page, 'Import');
}
