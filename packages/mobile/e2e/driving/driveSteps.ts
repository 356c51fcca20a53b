// Steps on the Drive screen.

import { expect, type Locator, type Page } from '@playwright/test';
import {
  decodePath,
  getBearingAt,
  getPointAt,
} from '../../src/guidance/geometry';
import { pickPosition } from '../../src/helpers/positions';
import type { LatLng, Route, Step } from '../../src/services/api.generated';
import {
  driveStarted,
  type DrivePlan,
} from '../../src/store/driving/driveSlice';
import { AIRPORT_QUERY } from '../planning/planningSteps';
import type { Phone } from '../support/Phone';

export const getManeuverBanner = (page: Page): Locator =>
  page.getByRole('region', { name: 'Next maneuver' });

export const getTripEstimate = (page: Page): Locator =>
  page.getByRole('button', { name: /^Trip details/ });

export const getActiveRoute = (phone: Phone): Promise<Route> =>
  phone.evaluate(({ store }) => store.getState().drive.active!.plan.route);

async function fetchAirportPlan(
  { request }: Page,
  origin: LatLng
): Promise<DrivePlan> {
  const search = await request.get('/api/search', {
    params: { q: AIRPORT_QUERY, ...origin },
  });
  const [destination] = (await search.json()).results;
  const options = await request.post('/api/routes', {
    data: { origin, destination: pickPosition(destination) },
  });
  const [route] = (await options.json()).routes;
  return { route, destination, stops: [], reachedStopCount: 0 };
}

/** Skips Search and Route Preview. The car then waits for the test to drive it. */
export async function startAirportDrive(phone: Phone): Promise<void> {
  await phone.driveFor(1);
  const fix = await phone.evaluate(
    ({ store }) => store.getState().location.fix!
  );
  const origin = pickPosition(fix);
  await phone.evaluate(
    ({ store }, action) => void store.dispatch(action),
    driveStarted({
      id: 'airport-drive',
      plannedTripId: null,
      origin,
      startPosition: origin,
      startedAtMs: fix.timestampMs,
      updatedAtMs: fix.timestampMs,
      plan: await fetchAirportPlan(phone.page, origin),
      previousDistanceM: 0,
      declinedRoutes: [],
    })
  );
  await expect(getManeuverBanner(phone.page)).toBeVisible();
}

/** Drives until the app's progress reaches `offsetM` or the drive ends. */
export async function driveToOffset(
  phone: Phone,
  offsetM: number
): Promise<void> {
  await phone.evaluate(async ({ car, store }, targetM) => {
    const fixesPerRender = 30;
    car.timeRate.set(0);
    for (
      let count = 1;
      store.getState().drive.active &&
      store.getState().guidance.machine.offsetM < targetM;
      count += 1
    ) {
      car.driveOneSecond();
      if (count % fixesPerRender === 0)
        await new Promise(resolve => setTimeout(resolve));
      // In real time, a response arrives long before the car has moved on.
      while (store.getState().rerouting.pendingRequest)
        await new Promise(requestAnimationFrame);
    }
  }, offsetM);
}

/** Like `driveToOffset`, but in the background, where no map is drawn. */
export async function skipToOffset(
  phone: Phone,
  offsetM: number
): Promise<void> {
  await phone.evaluate(({ device }) => device.isForeground.set(false));
  await driveToOffset(phone, offsetM);
  await phone.evaluate(({ device }) => device.isForeground.set(true));
}

/** Drives the two minutes up to the next refresh, with one render at the end. */
export function driveToRefresh(phone: Phone): Promise<void> {
  return phone.evaluate(({ car }) => {
    for (let second = 0; second < 120; second += 1) car.driveOneSecond();
  });
}

/** The route's first turn with lanes, and the maneuver after it. */
export async function findLaneTurn(
  phone: Phone
): Promise<{ turn: Step; next: Step }> {
  const maneuvers = (await getActiveRoute(phone)).steps.filter(
    step => step.spokenText
  );
  const index = maneuvers.findIndex(step => step.lanes.length > 1);
  return { turn: maneuvers[index]!, next: maneuvers[index + 1]! };
}

export function getPoseAt(route: Route, offsetM: number) {
  const path = decodePath(route.geometry);
  return {
    ...getPointAt(path, offsetM),
    headingDeg: Math.floor(getBearingAt(path, offsetM)),
  };
}
