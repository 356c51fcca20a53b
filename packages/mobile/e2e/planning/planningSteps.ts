// Steps from Map to a drive: search a place, preview its routes, tap Go.

import { expect, type Locator, type Page } from '@playwright/test';
import { goBack, tapButton } from '../support/screenSteps';

export const AIRPORT_QUERY = 'Aeropuerto de Carrasco';
export const ZONE_DESTINATION_QUERY = 'Plaza Cagancha';

const getSearchResults = (page: Page): Locator =>
  page.getByRole('group', { name: 'Results' });

const getRouteList = (page: Page): Locator =>
  page.getByRole('radiogroup', { name: 'Route options' });

export const getRouteCards = (page: Page): Locator =>
  getRouteList(page).getByRole('radio');

/** On Search. Resolves once the results for `query` are listed. */
export async function typeQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await expect(getSearchResults(page)).toHaveAttribute('aria-busy', 'false');
}

/** On Search, whatever its purpose. `query` can be "lat, lng". */
export async function chooseFirstResult(
  page: Page,
  query: string
): Promise<void> {
  await typeQuery(page, query);
  await getSearchResults(page).getByRole('button').first().click();
}

const openSearch = (page: Page): Promise<void> =>
  page.getByRole('button', { name: 'Where to?' }).click();

export async function waitForRoutes(page: Page): Promise<void> {
  await expect(getRouteList(page)).toHaveAttribute('aria-busy', 'false');
}

/** From Map to Route Preview for the first result, which may have no route. */
export async function chooseDestination(
  page: Page,
  query: string
): Promise<void> {
  await openSearch(page);
  await chooseFirstResult(page, query);
}

/** From Map to the route options for the first result. */
export async function openPreview(page: Page, query: string): Promise<void> {
  await chooseDestination(page, query);
  await waitForRoutes(page);
}

/** A signed-in driver's first drive then shows the sharing card. */
export async function tapGo(page: Page): Promise<void> {
  await tapButton(page, 'Go');
}

export async function driveTo(page: Page, query: string): Promise<void> {
  await openPreview(page, query);
  await tapGo(page);
}

/** From a Route Preview that was opened through Search. */
export async function returnToMap(page: Page): Promise<void> {
  await goBack(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
  await goBack(page);
}
