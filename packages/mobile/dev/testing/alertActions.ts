// Steps that the tests of reports and alerts share.

import { encode } from '@mapbox/polyline';
import { movePoint } from '../../src/guidance/geometry';
import type { Report, Route } from '../../src/services/api.generated';
import { selectVisibleReports } from '../../src/store/alerts/selectors';
import { startDrive } from '../../src/store/driving/driveThunks';
import { DEMO_POSES } from '../device/demoPoses';
import { flushPromises, type TestApp } from './startTestApp';
import { serveAccount, signInTestUser } from './testAccount';

export const START = {
  lat: DEMO_POSES.pocitos.lat,
  lng: DEMO_POSES.pocitos.lng,
};

export async function signInAs(app: TestApp, id: string): Promise<void> {
  serveAccount(app.server, { id });
  await signInTestUser(app);
}

/** Starts a drive on a straight route that leads 50 km north from `START`. */
export function startNorthboundDrive(
  { store, device }: TestApp,
  reports: Report[] = []
): void {
  const end = movePoint(START, 0, 50_000);
  const route = {
    id: 'route',
    reports,
    geometry: encode(
      [
        [START.lat, START.lng],
        [end.lat, end.lng],
      ],
      6
    ),
    distanceM: 50_000,
    durationS: 3000,
    timeline: [
      [0, 0],
      [50_000, 3000],
    ],
    traffic: [],
    speedLimits: [],
    highways: [],
    hazards: [],
    steps: [],
    tunnels: [],
  } as unknown as Route;
  device.emitFix(START);
  store.dispatch(
    startDrive({
      route,
      origin: START,
      destination: { ...end, name: 'North', address: '' } as never,
      stops: [],
    })
  );
}

/** Moves the clock forward by `durationMs` in total, ending with a fix at `START`. */
export async function advanceClock(
  { device }: TestApp,
  durationMs: number
): Promise<void> {
  device.timeMs += durationMs - 1000;
  device.emitFix(START);
  await flushPromises();
}

export function listVisibleReportIds({ store }: TestApp): string[] {
  return selectVisibleReports(store.getState()).map(report => report.id);
}
