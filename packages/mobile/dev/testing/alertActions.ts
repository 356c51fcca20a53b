// Steps that the tests of reports and alerts share.

import type { Report } from '../../src/services/api.generated';
import { selectVisibleReports } from '../../src/store/alerts/selectors';
import { buildRoute, toPosition } from '../fixtures/drawnRoutes';
import { dispatchDriveStart } from './driveActions';
import { flushPromises, type TestApp } from './startTestApp';
import { serveAccount, signInTestUser } from './testAccount';

export const START = toPosition('0,0');

export async function signInAs(app: TestApp, id: string): Promise<void> {
  serveAccount(app.server, { id });
  await signInTestUser(app);
}

/** Starts a drive on a straight route that leads 50 km north from `START`. */
export function startNorthboundDrive(
  app: TestApp,
  reports: Report[] = []
): void {
  const route = buildRoute('0,0 0,50000', { reports });
  app.device.emitFix(START);
  dispatchDriveStart(app, { route });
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
