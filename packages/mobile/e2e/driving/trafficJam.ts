// Creates a traffic jam from the fixes of other drivers.

import { expect, type Page } from '@playwright/test';
import { decodePath, getPointAt } from '../../src/guidance/geometry';
import type { Route } from '../../src/services/api.generated';
import { createEmail, createSession } from '../support/sessions';

const SLOW_DRIVE = { startM: 6600, speedMps: 2, intervalS: 5, fixCount: 120 };
/** Beyond the route's usual delay, which depends on the time of day. */
const MIN_ADDED_DELAY_S = 300;

/** A new driver uploads the fixes of `SLOW_DRIVE` along `route`. */
async function uploadSlowDrive(page: Page, route: Route): Promise<void> {
  const { token } = await createSession(page.request, createEmail());
  const headers = { Authorization: `Bearer ${token}` };
  await page.request.patch('/api/me', {
    headers,
    data: { shareLocation: true },
  });

  const path = decodePath(route.geometry);
  const { startM, speedMps, intervalS, fixCount } = SLOW_DRIVE;
  const fixes = Array.from({ length: fixCount }, (_, index) => ({
    ...getPointAt(path, startM + index * intervalS * speedMps),
    recordedAt: new Date(
      Date.now() - (fixCount - index) * intervalS * 1000
    ).toISOString(),
  }));
  await expect(
    await page.request.post('/api/traffic/probes', { headers, data: { fixes } })
  ).toBeOK();
}

/** Three drivers move slowly along `route`. Resolves once routing knows of the jam. */
export async function createJam(page: Page, route: Route): Promise<void> {
  await Promise.all([1, 2, 3].map(() => uploadSlowDrive(page, route)));
  const { points } = decodePath(route.geometry);
  const data = { origin: points[0], destination: points.at(-1), offsetM: 0 };
  await expect
    .poll(async () => {
      const response = await page.request.post(
        `/api/routes/${route.id}/refresh`,
        { data }
      );
      return (await response.json()).current.trafficDelayS;
    })
    .toBeGreaterThan(route.trafficDelayS + MIN_ADDED_DELAY_S);
}
