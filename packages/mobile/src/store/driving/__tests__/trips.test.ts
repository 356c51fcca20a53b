import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  flushPromises,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import type { TripUpdate } from '../../../services/api.generated';
import { socketConnected } from '../../alerts/live/realtimeSlice';
import { signedOut } from '../../appEvents';
import { endDrive } from '../driveThunks';

async function startAppWithTrips() {
  const app = await startTestApp();
  app.server.respondTo('POST /trips', () => ({ id: 'trip-1' }));
  app.server.respondTo('PATCH /trips/*', ({ endpoint }) => ({
    id: endpoint.split('/').at(-1),
  }));
  return app;
}

const listUpdates = ({ server }: TestApp) =>
  server
    .listRequests('PATCH /trips/*')
    .map(({ endpoint, body }) => `${endpoint} ${(body as TripUpdate).status}`);

test('Go creates a Trip', async () => {
  const { server } = await startTestDrive({ app: await startAppWithTrips() });
  expect(server.listRequests('POST /trips')).toMatchObject([
    {
      body: { destinationName: 'Office', distanceM: expect.closeTo(6000, -1) },
    },
  ]);
});

test('the ETA of a Trip is the time of Go plus the route’s duration', async () => {
  const { device, server } = await startTestDrive({
    app: await startAppWithTrips(),
  });
  expect(server.listRequests('POST /trips')).toMatchObject([
    { body: { etaAt: new Date(device.timeMs + 600_000).toISOString() } },
  ]);
});

test('Go activates a planned Trip instead of creating one', async () => {
  const app = await startTestDrive({
    app: await startAppWithTrips(),
    plannedTripId: 'planned-1',
  });
  expect(listUpdates(app)).toEqual(['PATCH /trips/planned-1 active']);
  expect(app.server.listRequests('POST /trips')).toEqual([]);
});

test('a reroute and the arrival update the Trip in order', async () => {
  const app = await startTestDrive({ app: await startAppWithTrips() });
  respondWithRoutes(app, buildRoute('100,100 300,100'));
  await driveAlong(app, '0,0 0,100 300,100');
  expect(listUpdates(app)).toEqual([
    'PATCH /trips/trip-1 rerouted',
    'PATCH /trips/trip-1 arrived',
  ]);
});

test('a drive that ended offline is cancelled on the next start', async () => {
  const app = await startTestDrive({ app: await startAppWithTrips() });
  app.device.isOnline.set(false);
  app.store.dispatch(endDrive());
  await app.stop();
  await flushPromises();
  app.device.isOnline.set(true);
  await startTestApp({ device: app.device, server: app.server });
  expect(listUpdates(app)).toEqual(['PATCH /trips/trip-1 cancelled']);
});

test('a Trip that the server refused is not sent again', async () => {
  const app = await startAppWithTrips();
  app.server.respondTo(
    'POST /trips',
    () => new Failure(422, 'invalid_request')
  );
  await startTestDrive({ app });
  app.store.dispatch(endDrive());
  await flushPromises();
  expect(app.server.listRequests('POST /trips')).toHaveLength(1);
});

test('a Trip is sent again when the server is back after an outage', async () => {
  const app = await startAppWithTrips();
  app.server.respondTo('POST /trips', () => new Failure(503));
  await startTestDrive({ app });
  app.store.dispatch(socketConnected());
  await flushPromises();
  expect(app.server.listRequests('POST /trips')).toHaveLength(2);
});

test('signing out discards a Trip that has not been sent', async () => {
  const app = await startAppWithTrips();
  app.device.isOnline.set(false);
  await startTestDrive({ app });
  app.store.dispatch(signedOut({ reason: 'requested' }));
  app.device.isOnline.set(true);
  await flushPromises();
  expect(app.server.listRequests('POST /trips')).toEqual([]);
});
