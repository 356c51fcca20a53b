import { buildReportDetail } from '../../../../dev/fixtures/reports';
import {
  advanceClock,
  listVisibleReportIds,
  signInAs,
  START,
} from '../../../../dev/testing/alertActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { MINUTE_MS } from '../../../helpers/units';
import type { ReportCreate, ReportType } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';
import {
  selectNextReportTimeMs,
  selectQueuedCount,
} from '../reporting/queueSlice';
import { submitReport } from '../reporting/sendReports';

let app: TestApp;

const sendReport = (type: ReportType = 'police') =>
  app.store.dispatch(submitReport({ type, ...START, headingDeg: 90 }));
const acceptReports = () =>
  app.server.respondTo('POST /reports', () => buildReportDetail());
const failReports = (failure: Failure) =>
  app.server.respondTo('POST /reports', () => failure);
const listPostedReports = () =>
  app.server
    .listRequests('POST /reports')
    .map(request => request.body as ReportCreate);
const countQueuedReports = () => selectQueuedCount(app.store.getState());
const getToastText = () => app.store.getState().toast.current?.text;

async function setOnline(isOnline: boolean) {
  app.device.isOnline.set(isOnline);
  await flushPromises();
}

async function queueOffline(type?: ReportType) {
  await setOnline(false);
  await sendReport(type);
}

beforeEach(async () => {
  app = await startTestApp();
  acceptReports();
  await signInAs(app, 'ana');
});

test('an accepted report appears without waiting for its event', async () => {
  await sendReport();

  expect(listVisibleReportIds(app)).toEqual(['report-1']);
});

test('the driver is told that a report was accepted', async () => {
  await sendReport();

  expect(getToastText()).toMatch(/^Report sent: Police/);
});

test('an offline driver is told that the report is saved', async () => {
  await queueOffline();

  expect(getToastText()).toMatch(/^Report saved/);
});

test('queued reports are posted in order, each with its age', async () => {
  await queueOffline('police');
  await advanceClock(app, 2 * MINUTE_MS);
  await sendReport('accident');
  await advanceClock(app, 3 * MINUTE_MS);
  await setOnline(true);

  expect(listPostedReports()).toMatchObject([
    { type: 'police', ageS: 300 },
    { type: 'accident', ageS: 180 },
  ]);
});

test('a slow request does not put two reports under a minute apart', async () => {
  const observationTimesMs: number[] = [];
  app.server.respondTo('POST /reports', ({ body }) => {
    if (observationTimesMs.length === 0) app.device.timeMs += 8000;
    observationTimesMs.push(
      app.device.timeMs - (body as ReportCreate).ageS! * 1000
    );
    return buildReportDetail();
  });
  await queueOffline('police');
  await advanceClock(app, 62_000);
  await sendReport('accident');
  await advanceClock(app, MINUTE_MS);
  await setOnline(true);

  expect(observationTimesMs[1]! - observationTimesMs[0]!).toBe(MINUTE_MS);
});

test('the queue survives a restart', async () => {
  await queueOffline();
  await app.stop();
  app = await startTestApp({ device: app.device, server: app.server });
  await setOnline(true);

  expect(listPostedReports()).toMatchObject([{ type: 'police' }]);
});

test('a report in flight is not posted again when the network flaps', async () => {
  app.server.respondTo('POST /reports', () => new Promise(() => {}));
  void sendReport();
  await flushPromises();
  await setOnline(false);
  await setOnline(true);

  expect(listPostedReports()).toHaveLength(1);
});

test.each([
  ['a lost response', new Failure()],
  ['a 429', new Failure(429)],
  ['a 503', new Failure(503, 'service_unavailable')],
])('the retry after %s repeats the idempotency key', async (_, failure) => {
  failReports(failure);
  await sendReport();
  acceptReports();
  await advanceClock(app, MINUTE_MS);

  const keys = listPostedReports().map(report => report.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a report of exactly 15 minutes is still posted', async () => {
  await queueOffline();
  await advanceClock(app, 15 * MINUTE_MS);
  await setOnline(true);

  expect(listPostedReports()).toMatchObject([{ ageS: 900 }]);
});

test('an older report is dropped with a notice, even while offline', async () => {
  await queueOffline();
  await advanceClock(app, 15 * MINUTE_MS + 1000);

  expect(countQueuedReports()).toBe(0);
  expect(getToastText()).toMatch(/^Report not sent: Police.*15 minutes/);
});

test('in the background, the notice goes through the push gateway', async () => {
  await queueOffline();
  app.device.isForeground.set(false);
  app.device.timeMs += 16 * MINUTE_MS;
  await setOnline(true);

  expect(app.device.pushes).toMatchObject([
    { userId: 'ana', payload: { title: 'Report not sent: Police' } },
  ]);
});

test.each([
  [403, 'feature_disabled', 'isn’t available in this country'],
  [422, 'report_duplicate', 'You’ve already reported this nearby'],
] as const)('a %i shows its reason', async (status, code, expectedText) => {
  failReports(new Failure(status, code));
  await sendReport();

  expect(getToastText()).toContain(expectedText);
});

test('a refused report does not block the next one', async () => {
  await queueOffline('police');
  await advanceClock(app, 2 * MINUTE_MS);
  await sendReport('accident');
  failReports(new Failure(422, 'report_duplicate'));
  await setOnline(true);

  expect(listPostedReports()).toMatchObject([
    { type: 'police' },
    { type: 'accident' },
  ]);
});

test('the latest queued report starts the one-minute wait', async () => {
  await queueOffline('police');
  await advanceClock(app, 2 * MINUTE_MS);
  await sendReport('accident');

  expect(selectNextReportTimeMs(app.store.getState())).toBe(
    app.device.timeMs + MINUTE_MS
  );
});

test('the wait does not carry over to another account', async () => {
  await sendReport();
  await signInAs(app, 'bruno');

  expect(selectNextReportTimeMs(app.store.getState())).toBe(0);
});

test('a refused report starts no wait', async () => {
  failReports(new Failure(422, 'report_duplicate'));
  await sendReport();

  expect(selectNextReportTimeMs(app.store.getState())).toBe(0);
});

describe('after a 401', () => {
  beforeEach(async () => {
    failReports(new Failure(401, 'session_expired'));
    await sendReport();
    acceptReports();
  });

  test('the report is not retried before a sign-in', async () => {
    await advanceClock(app, MINUTE_MS);

    expect(listPostedReports()).toHaveLength(1);
  });

  test('the report is posted when the same account signs in', async () => {
    await signInAs(app, 'ana');

    expect(listPostedReports()).toHaveLength(2);
  });

  test('the report is not posted for another account', async () => {
    await signInAs(app, 'bruno');

    expect(listPostedReports()).toHaveLength(1);
  });
});

test('signing out empties the queue', async () => {
  await queueOffline();
  app.store.dispatch(signedOut({ reason: 'requested' }));

  expect(countQueuedReports()).toBe(0);
});
