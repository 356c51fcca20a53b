// Steps for reporting, and for the alerts of other drivers.

import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_POSES } from '../../dev/device/demoPoses';
import type { Report, ReportCreate } from '../../src/services/api.generated';
import { getMap, listDrawnFeatures, tapAlert } from '../support/mapSteps';
import { tapButton } from '../support/screenSteps';

const FIRST_DRAW_TIMEOUT_MS = 90_000;

export const getReportSheet = (page: Page): Locator =>
  page.getByRole('dialog', { name: 'Report' });

export const getAlertDetail = (page: Page): Locator =>
  page.getByRole('dialog', { name: 'Alert', exact: true });

export function openReportSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Report($|,)/ }).click();
}

/** Taps the report button and one tile, then dismisses the sheet. */
export async function sendReport(page: Page, tileName: string): Promise<void> {
  await openReportSheet(page);
  await tapButton(getReportSheet(page), tileName);
  // Unlike a tap on Send now, this cannot fail if the countdown ends first.
  await page.mouse.click(1, 1);
  await expect(getReportSheet(page)).toBeHidden();
}

/** A new phone can take longer to draw its first map than an assertion waits. */
export async function openAlertDetail(
  page: Page,
  report: Report
): Promise<void> {
  await getMap(page).waitFor({ timeout: FIRST_DRAW_TIMEOUT_MS });
  await tapAlert(page, report);
}

export async function countAlertPins(page: Page): Promise<number> {
  return (await listDrawnFeatures(page, 'report-pins')).length;
}

/** By default, roadworks at the start position of the car. */
export async function reportAsAnotherDriver(
  page: Page,
  fields: Partial<ReportCreate> = {}
): Promise<Report> {
  const { lat, lng, headingDeg } = DEMO_POSES.pocitos;
  const response = await page.request.post('/api/dev/reports', {
    data: { type: 'roadworks', lat, lng, headingDeg, ...fields },
  });
  await expect(response).toBeOK();
  return response.json();
}

export async function listServerReports(page: Page): Promise<Report[]> {
  const response = await page.request.get('/api/reports', {
    params: { bbox: '-57,-35.5,-55.5,-34.5' },
  });
  return (await response.json()).reports;
}
