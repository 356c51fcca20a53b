// Starts a drive on a test app and moves its car.

import { decodePath } from '../../src/guidance/geometry';
import type {
  RemainingRoute,
  Route,
  RouteRefresh,
} from '../../src/services/api.generated';
import {
  startDrive,
  type DriveStart,
} from '../../src/store/driving/driveThunks';
import { buildPlace, buildRoute, buildStep } from '../fixtures/drawnRoutes';
import {
  listFixesAlong,
  listParkedFixes,
  type UntimedFix,
} from '../fixtures/drawnFixes';
import { flushPromises, startTestApp, type TestApp } from './startTestApp';

/** North for 1 km, then right and east for 5 km: 10 minutes in all. */
export const buildTurnRoute = (overrides: Partial<Route> = {}): Route =>
  buildRoute('0,0 0,1000 5000,1000', {
    steps: [
      buildStep('right', 1000, {
        instruction: 'Turn right.',
        spokenText: 'Turn right.',
      }),
    ],
    ...overrides,
  });

export async function emitFixes(
  { device }: TestApp,
  fixes: UntimedFix[]
): Promise<void> {
  for (const fix of fixes) {
    device.emitFix(fix);
    await flushPromises();
  }
}

export const driveAlong = (
  app: TestApp,
  line: string,
  speedMps?: number
): Promise<void> => emitFixes(app, listFixesAlong(line, speedMps));

/** By default, on the turn route, from Home at 0,0 to Office at the route's end. */
export function dispatchDriveStart(
  { store }: TestApp,
  { route = buildTurnRoute(), ...overrides }: Partial<DriveStart>
): void {
  const origin = buildPlace('Home', '0,0');
  const destination = {
    ...origin,
    name: 'Office',
    ...decodePath(route.geometry).points.at(-1),
  };
  store.dispatch(
    startDrive({ route, origin, destination, stops: [], ...overrides })
  );
}

/** Starts a new app unless `app` is given. */
export async function startTestDrive({
  app,
  ...drive
}: Partial<DriveStart> & { app?: TestApp } = {}): Promise<TestApp> {
  app ??= await startTestApp();
  await emitFixes(app, listParkedFixes('0,0', 1));
  dispatchDriveStart(app, drive);
  await flushPromises();
  return app;
}

export function respondWithRoutes(
  { server }: TestApp,
  ...routes: Route[]
): void {
  server.respondTo('POST /routes', () => ({ routes, warnings: [] }));
}

export function respondToRefresh(
  { server }: TestApp,
  { remainingDurationS = 600, ...conditions }: Partial<RemainingRoute>,
  ...routes: Route[]
): void {
  server.respondTo('POST /routes/*/refresh', ({ body }): RouteRefresh => {
    const { offsetM } = body as { offsetM: number };
    const current: RemainingRoute = {
      timeline: [
        [offsetM, 0],
        [6000, remainingDurationS],
      ],
      traffic: [],
      trafficDelayS: 0,
      delayCause: null,
      reports: [],
      isClosed: false,
      remainingDurationS,
      ...conditions,
    };
    return { routes, warnings: [], current };
  });
}
