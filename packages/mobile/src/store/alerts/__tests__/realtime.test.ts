import { EventEmitter, once } from 'node:events';
import { buildReport } from '../../../../dev/fixtures/reports';
import {
  ScriptedSocketServer,
  SESSION_EXPIRED_CLOSE_CODE,
} from '../../../../dev/realtime/ScriptedSocketServer';
import {
  advanceClock,
  listVisibleReportIds,
  signInAs,
  startNorthboundDrive,
} from '../../../../dev/testing/alertActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
  waitForState,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { MINUTE_MS } from '../../../helpers/units';
import type { Report, ReportMessage } from '../../../services/api.generated';
import { FIRST_RETRY_DELAY_MS } from '../../../services/realtimeClient';
import { viewportChanged } from '../live/realtimeSlice';
import { selectIsTrafficLive, selectVisibleReports } from '../selectors';

const LISTED_REPORT = buildReport({ id: 'listed' });
const NEW_REPORT = buildReport({ id: 'new' });
const CREATION: ReportMessage = { type: 'report.created', report: NEW_REPORT };
const UPDATE: ReportMessage = {
  type: 'report.updated',
  report: { ...LISTED_REPORT, upVotes: 1 },
};
const REMOVAL: ReportMessage = {
  type: 'report.removed',
  report: { ...LISTED_REPORT, status: 'removed' },
};
const EVENT_CASES = [
  { event: CREATION, expected: [LISTED_REPORT, NEW_REPORT] },
  { event: UPDATE, expected: [UPDATE.report] },
  { event: REMOVAL, expected: [] },
];

let app: TestApp;
let socketServer: ScriptedSocketServer;

const isTrafficLive = () => selectIsTrafficLive(app.store.getState());
const waitForReport = (id: string) =>
  waitForState(app.store, state => state.reports.byId[id]);
const serveReports = (reports: Report[]) =>
  app.server.respondTo('GET /reports', () => ({ reports, isTruncated: false }));

async function deliverEvent(event: ReportMessage) {
  const { revision } = app.store.getState().reports;
  socketServer.emitMessages(event);
  await waitForState(
    app.store,
    state => state.reports.revisionById[event.report.id]! > revision
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  socketServer = await ScriptedSocketServer.start();
  app = await startTestApp({ openSocket: socketServer.openSocket });
  serveReports([LISTED_REPORT]);
  app.store.dispatch(viewportChanged([-56.2, -34.95, -56.1, -34.85]));
  await waitForReport('listed');
});

afterEach(async () => {
  await app.stop();
  await socketServer.stop();
  jest.useRealTimers();
});

test.each(EVENT_CASES)(
  '$event.type changes the visible reports',
  async ({ event, expected }) => {
    await deliverEvent(event);

    expect(selectVisibleReports(app.store.getState())).toEqual(expected);
  }
);

test.each(EVENT_CASES)(
  '$event.type survives an older list that arrives after it',
  async ({ event, expected }) => {
    const listRequest = new EventEmitter();
    app.server.respondTo('GET /reports', async () => {
      listRequest.emit('received');
      await once(listRequest, 'released');
      return { reports: [LISTED_REPORT], isTruncated: false };
    });
    socketServer.emitMessages({ type: 'resync' });
    await once(listRequest, 'received');
    await deliverEvent(event);
    listRequest.emit('released');
    await flushPromises();

    expect(selectVisibleReports(app.store.getState())).toEqual(expected);
  }
);

test('a reconnect catches up on what changed meanwhile', async () => {
  socketServer.closeSockets();
  await waitForState(app.store, state => !selectIsTrafficLive(state));
  serveReports([NEW_REPORT]);
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);
  await waitForReport('new');

  expect(listVisibleReportIds(app)).toEqual(['new']);
});

test('traffic counts as live while the first socket connects', async () => {
  const { store } = await startTestApp();

  expect(selectIsTrafficLive(store.getState())).toBe(true);
});

test('after going offline, traffic is live only once the server answers', async () => {
  app.device.isOnline.set(false);
  serveReports([NEW_REPORT]);
  app.device.isOnline.set(true);
  expect(isTrafficLive()).toBe(false);

  await waitForReport('new');
  expect(isTrafficLive()).toBe(true);
});

test('traffic is not live until a failed list has been fetched again', async () => {
  app.server.respondTo('GET /reports', () => new Failure(503));
  socketServer.emitMessages({ type: 'resync' });
  await waitForState(app.store, state => !selectIsTrafficLive(state));
  serveReports([]);
  await advanceClock(app, MINUTE_MS);

  expect(isTrafficLive()).toBe(true);
});

test('the socket closes in the background without a warning', async () => {
  app.device.isForeground.set(false);
  await socketServer.waitUntil(() => socketServer.countOpenSockets() === 0);

  expect(isTrafficLive()).toBe(true);
});

test('events arrive in the background during a drive', async () => {
  startNorthboundDrive(app);
  app.device.isForeground.set(false);
  await deliverEvent(REMOVAL);

  expect(listVisibleReportIds(app)).toEqual([]);
});

test('a session that the socket reports as revoked is signed out', async () => {
  await signInAs(app, 'ana');
  await socketServer.waitUntil(
    () => socketServer.messagesByConnection[1]?.[0]?.type === 'authenticate'
  );
  socketServer.closeSockets(SESSION_EXPIRED_CLOSE_CODE);
  await waitForState(app.store, state => state.session.token === null);

  expect(app.store.getState().session.user).toBeNull();
});
