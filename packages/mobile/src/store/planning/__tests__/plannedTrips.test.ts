import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  dispatchAndFlush,
  MUSEUM,
  serveRoutes,
  startWithPlan,
} from '../../../../dev/testing/planningActions';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { roundToMinute } from '../../../helpers/planning/plannedTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../helpers/units';
import type { Trip } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';
import {
  cancelPlannedTrip,
  openPlannedTrip,
  openSavedPlan,
  savePlannedTrip,
} from '../plannedTrips';
import {
  selectPlannedTrips,
  selectUnsentCancellations,
} from '../plannedTripsSlice';
import {
  destinationChosen,
  plannedTimeChosen,
  selectPlannedTime,
} from '../planSlice';

const DURATION_MS = 30 * MINUTE_MS;

async function startWithTripServer(): Promise<TestApp> {
  const app = await startWithPlan();
  app.server.respondTo('POST /trips', () => ({
    id: `trip${app.server.listRequests('POST /trips').length}`,
  }));
  return app;
}

/** Saves a 30-minute trip that arrives `delayMs` from now, and returns that time. */
async function saveTrip(app: TestApp, delayMs = DAY_MS): Promise<number> {
  const timeMs = roundToMinute(app.device.timeMs + delayMs);
  serveRoutes(app, [
    {
      departAt: new Date(timeMs - DURATION_MS).toISOString(),
      arriveAt: new Date(timeMs).toISOString(),
    },
  ]);
  await dispatchAndFlush(app, plannedTimeChosen({ kind: 'arriveBy', timeMs }));
  await app.store.dispatch(savePlannedTrip());
  await flushPromises();
  return timeMs;
}

const listReminders = ({ device }: TestApp) => [
  ...device.scheduledNotifications.values(),
];

test('the reminder comes 10 minutes before the departure', async () => {
  const app = await startWithTripServer();

  const arrivalMs = await saveTrip(app);

  expect(listReminders(app)).toMatchObject([
    {
      title: 'Time to leave for Museum',
      timeMs: arrivalMs - DURATION_MS - 10 * MINUTE_MS,
    },
  ]);
});

test('a departure within 10 minutes is announced at once', async () => {
  const app = await startWithTripServer();

  await saveTrip(app, DURATION_MS + 5 * MINUTE_MS);

  expect(app.device.notifications).toHaveLength(1);
  expect(listReminders(app)).toEqual([]);
});

test('saving another time replaces the earlier trip', async () => {
  const app = await startWithTripServer();
  await saveTrip(app);

  await saveTrip(app, 2 * DAY_MS);

  expect(listReminders(app)).toHaveLength(1);
  expect(app.server.listRequests('PATCH /trips/trip1')).toMatchObject([
    { body: { status: 'cancelled' } },
  ]);
});

test('trips are listed in the order of their departures', async () => {
  const app = await startWithTripServer();
  await saveTrip(app, 2 * DAY_MS);
  await dispatchAndFlush(app, destinationChosen(MUSEUM));

  await saveTrip(app, DAY_MS);

  expect(selectPlannedTrips(app.store.getState())).toMatchObject([
    { id: 'trip2' },
    { id: 'trip1' },
  ]);
});

test.each([
  { elapsedMs: -1, expected: false },
  { elapsedMs: 0, expected: true },
])(
  'a trip opened $elapsedMs ms after its departure leaves now: $expected',
  async ({ elapsedMs, expected }) => {
    const app = await startWithTripServer();
    await saveTrip(app);
    const { id, itinerary, plannedTime, departAtMs } = selectPlannedTrips(
      app.store.getState()
    )[0]!;
    app.device.timeMs = departAtMs + elapsedMs;

    app.store.dispatch(
      openSavedPlan({ itinerary, plannedTime, tripId: id }, departAtMs)
    );

    expect(selectPlannedTime(app.store.getState()) === null).toBe(expected);
  }
);

test('cancelling a trip detaches it from the open plan', async () => {
  const app = await startWithTripServer();
  await saveTrip(app);

  app.store.dispatch(cancelPlannedTrip('trip1'));

  expect(app.store.getState().plan.tripId).toBeNull();
});

test('a plan is not saved with the route of its previous time', async () => {
  const { device, server, store } = await startWithTripServer();
  store.dispatch(
    plannedTimeChosen({ kind: 'departAt', timeMs: device.timeMs + DAY_MS })
  );

  await store.dispatch(savePlannedTrip());

  expect(server.listRequests('POST /trips')).toEqual([]);
});

test('a trip that the server refuses gets no reminder', async () => {
  const app = await startWithPlan();
  app.server.respondTo('POST /trips', () => new Failure(422, 'limit_reached'));

  await saveTrip(app);

  expect(listReminders(app)).toEqual([]);
  expect(app.store.getState().toast.current?.tone).toBe('error');
});

test('cancelling offline still removes the reminder', async () => {
  const app = await startWithTripServer();
  await saveTrip(app);
  app.device.isOnline.set(false);

  app.store.dispatch(cancelPlannedTrip('trip1'));
  await flushPromises();

  expect(listReminders(app)).toEqual([]);
});

test('a trip cancelled offline is cancelled on the server after a restart online', async () => {
  const app = await startWithTripServer();
  await saveTrip(app);
  app.device.isOnline.set(false);
  app.store.dispatch(cancelPlannedTrip('trip1'));
  await flushPromises();
  await app.stop();
  await flushPromises();
  app.device.isOnline.set(true);

  const { server } = await startTestApp({ device: app.device });

  expect(server.listRequests('PATCH /trips/trip1')[0]).toMatchObject({
    body: { status: 'cancelled' },
  });
});

test('a cancellation that the server refuses is dropped', async () => {
  const app = await startWithTripServer();
  app.server.respondTo('PATCH /trips/*', () => new Failure(404, 'not_found'));

  app.store.dispatch(cancelPlannedTrip('trip1'));
  await flushPromises();

  expect(selectUnsentCancellations(app.store.getState())).toEqual([]);
});

test('a cancellation is kept while the server is down', async () => {
  const app = await startWithTripServer();
  app.server.respondTo('PATCH /trips/*', () => new Failure(503));

  app.store.dispatch(cancelPlannedTrip('trip1'));
  await flushPromises();

  expect(selectUnsentCancellations(app.store.getState())).toEqual(['trip1']);
});

test('signing out removes the reminder', async () => {
  const app = await startWithTripServer();
  await saveTrip(app);

  await dispatchAndFlush(app, signedOut({ reason: 'requested' }));

  expect(listReminders(app)).toEqual([]);
});

test.each([
  [23, 1],
  [25, 0],
])(
  'a restart %d h after saving a trip for tomorrow keeps %d trips',
  async (hourCount, expectedCount) => {
    const app = await startWithTripServer();
    await saveTrip(app);
    await app.stop();
    app.device.timeMs += hourCount * HOUR_MS;

    const { store } = await startTestApp({ device: app.device });

    expect(selectPlannedTrips(store.getState())).toHaveLength(expectedCount);
  }
);

test.each(['departAt', 'arriveBy'])(
  'a trip from another phone opens with its %s and places',
  async kind => {
    const { device, store } = await startTestApp();
    const timeMs = roundToMinute(device.timeMs + DAY_MS);
    const trip = {
      id: 'trip1',
      status: 'planned',
      destination: { lat: 1, lng: 2 },
      destinationName: 'Museum',
      stops: [{ lat: 3, lng: 4 }],
    } as Trip;

    store.dispatch(
      openPlannedTrip({ ...trip, [kind]: new Date(timeMs).toISOString() })
    );

    expect(store.getState().plan).toMatchObject({
      tripId: 'trip1',
      plannedTime: { kind, timeMs },
      itinerary: {
        destination: { name: 'Museum', lat: 1 },
        stops: [{ name: 'Stop 1', lat: 3 }],
      },
    });
  }
);
