import {
  buildReport,
  buildReportDetail,
} from '../../../../dev/fixtures/reports';
import { movePoint } from '../../../../dev/fixtures/movePoint';
import {
  advanceClock,
  listVisibleReportIds,
  START,
  startNorthboundDrive,
} from '../../../../dev/testing/alertActions';
import {
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { containsPosition } from '../../../helpers/boundingBoxes';
import { MINUTE_MS } from '../../../helpers/units';
import type { BoundingBox, Report } from '../../../services/api.generated';
import { viewportChanged } from '../live/realtimeSlice';
import {
  areaLoaded,
  MAX_STORED_REPORTS,
  reportReceived,
} from '../live/reportsSlice';
import { sendQuickVote } from '../reporting/sendQuickVote';
import { selectVisibleReports } from '../selectors';

const MONTEVIDEO: BoundingBox = [-56.25, -35, -56, -34.75];
const PORTO: BoundingBox = [-9, 41, -8, 42];

let app: TestApp;

const getAreas = () => app.store.getState().realtime.bboxByArea;

function loadArea(bbox: BoundingBox, reports: Report[], isTruncated = false) {
  const requestRevision = app.store.getState().reports.revision;
  app.store.dispatch(
    areaLoaded({ bbox, reports, isTruncated, requestRevision })
  );
}

function fillStoreFromPorto() {
  loadArea(
    PORTO,
    Array.from({ length: MAX_STORED_REPORTS }, (_, index) =>
      buildReport({ id: `porto-${index}`, lat: 41.15, lng: -8.6 })
    )
  );
}

beforeEach(async () => {
  app = await startTestApp();
});

describe('stored reports', () => {
  test('a list leaves reports outside its area alone', () => {
    loadArea(MONTEVIDEO, [buildReport()]);
    loadArea(PORTO, []);

    expect(listVisibleReportIds(app)).toEqual(['report-1']);
  });

  test('a truncated list removes nothing', () => {
    loadArea(MONTEVIDEO, [buildReport()]);
    loadArea(MONTEVIDEO, [], true);

    expect(listVisibleReportIds(app)).toEqual(['report-1']);
  });

  test('an unchanged list keeps the identity of the visible reports', () => {
    const report = buildReport();
    loadArea(MONTEVIDEO, [report]);
    const reportsBefore = selectVisibleReports(app.store.getState());
    loadArea(MONTEVIDEO, [{ ...report }]);

    expect(selectVisibleReports(app.store.getState())).toBe(reportsBefore);
  });

  test('a late response does not restore a removed report', () => {
    app.store.dispatch(reportReceived(buildReport({ status: 'removed' })));
    app.store.dispatch(reportReceived(buildReport()));

    expect(listVisibleReportIds(app)).toEqual([]);
  });

  test('the driver’s own vote applies without an event', async () => {
    loadArea(MONTEVIDEO, [buildReport()]);
    app.server.respondTo('POST /reports/*/votes', () =>
      buildReportDetail({ status: 'removed' })
    );
    await app.store.dispatch(sendQuickVote('report-1', 'down'));

    expect(listVisibleReportIds(app)).toEqual([]);
  });

  test('a report disappears at its expiry without an event', async () => {
    const expiresAt = new Date(app.device.timeMs + MINUTE_MS).toISOString();
    loadArea(MONTEVIDEO, [
      buildReport({ expiresAt }),
      buildReport({ id: 'permanent' }),
    ]);
    await advanceClock(app, MINUTE_MS);

    expect(listVisibleReportIds(app)).toEqual(['permanent']);
  });

  test('a report stays until its expiry', async () => {
    const expiresAt = new Date(app.device.timeMs + MINUTE_MS).toISOString();
    loadArea(MONTEVIDEO, [buildReport({ expiresAt })]);
    await advanceClock(app, MINUTE_MS - 1);

    expect(listVisibleReportIds(app)).toEqual(['report-1']);
  });

  test('the reports of the route are back after an offline restart', async () => {
    startNorthboundDrive(app, [buildReport()]);
    await app.stop();
    app.device.isOnline.set(false);
    app = await startTestApp({ device: app.device });

    expect(listVisibleReportIds(app)).toEqual(['report-1']);
  });

  test('a route does not restore a removed report', () => {
    app.store.dispatch(reportReceived(buildReport({ status: 'removed' })));
    startNorthboundDrive(app, [buildReport()]);

    expect(listVisibleReportIds(app)).toEqual([]);
  });

  test('a full store evicts the least recent report', () => {
    loadArea(MONTEVIDEO, [buildReport()]);
    fillStoreFromPorto();

    expect(listVisibleReportIds(app)).toHaveLength(MAX_STORED_REPORTS);
    expect(listVisibleReportIds(app)).not.toContain('report-1');
  });

  test('a full store keeps the reports on the route', () => {
    startNorthboundDrive(app, [buildReport(movePoint(START, 0, 40_000))]);
    fillStoreFromPorto();

    expect(listVisibleReportIds(app)).toContain('report-1');
  });
});

describe('subscribed areas', () => {
  test('a small pan keeps the viewport area', () => {
    app.store.dispatch(viewportChanged([0, 0, 2, 2]));
    app.store.dispatch(viewportChanged([0.5, 0.5, 2.5, 2.5]));

    expect(getAreas().viewport).toEqual([-1, -1, 3, 3]);
  });

  test('zooming far in narrows the viewport area', () => {
    app.store.dispatch(viewportChanged([0, 0, 20, 20]));
    app.store.dispatch(viewportChanged([0, 0, 2, 2]));

    expect(getAreas().viewport).toEqual([-1, -1, 3, 3]);
  });

  test('without a route, the area follows the car', () => {
    app.device.emitFix(START);
    app.device.emitFix(movePoint(START, 90, 2500));

    expect(
      containsPosition(getAreas().route!, movePoint(START, 90, 3500))
    ).toBe(true);
  });

  test('on a route, the area covers the road ahead', () => {
    startNorthboundDrive(app);

    expect(containsPosition(getAreas().route!, movePoint(START, 0, 9000))).toBe(
      true
    );
  });
});
