import { buildPlace, toPosition } from '../../../../dev/fixtures/drawnRoutes';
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
import { MINUTE_MS } from '../../../helpers/units';
import { api } from '../../../services/api.generated';
import { manualPositionSet } from '../../driving/locationSlice';
import { preferencesChanged } from '../../preferencesSlice';
import {
  destinationChosen,
  originChosen,
  planClosed,
  routeSelected,
  selectItinerary,
  selectRoutes,
  selectRoutesError,
  selectSelectedRoute,
  stopAdded,
} from '../planSlice';
import { routesRetried } from '../routeListeners';

const listRoads = ({ store }: TestApp) =>
  selectRoutes(store.getState()).map(({ via }) => via);

const listRequestBodies = ({ server }: TestApp) =>
  server.listRequests('POST /routes').map(({ body }) => body);

function selectSecondRoute({ store }: TestApp) {
  store.dispatch(routeSelected(selectRoutes(store.getState())[1]!.id));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a route with a missing pass is neither listed nor selected', async () => {
  const app = await startWithPlan([
    { via: 'Carpool Way', missingPassTypes: ['hov:UY'] },
    { via: 'Main Street' },
  ]);

  expect(listRoads(app)).toEqual(['Main Street']);
  expect(selectSelectedRoute(app.store.getState())?.via).toBe('Main Street');
});

test('a pass that changes during a request causes another request', async () => {
  const app = await startWithPlan([{ via: 'Carpool Way' }]);
  let sendStaleResponse = () => {};
  app.server.respondTo(
    'POST /routes',
    () =>
      new Promise(resolve => {
        sendStaleResponse = () => resolve({ routes: [], warnings: [] });
      })
  );
  app.server.respondTo('DELETE /passes/*', () => null);
  await dispatchAndFlush(app, routesRetried());
  serveRoutes(app, [{ via: 'Main Street' }]);

  await app.store.dispatch(api.endpoints.deletePass.initiate({ passId: '1' }));
  sendStaleResponse();
  await flushPromises();

  expect(listRoads(app)).toEqual(['Main Street']);
});

test('deleting a pass hides the route that needed it', async () => {
  const app = await startWithPlan([{ via: 'Carpool Way' }]);
  serveRoutes(app, [{ via: 'Carpool Way', missingPassTypes: ['hov:UY'] }]);
  app.server.respondTo('DELETE /passes/*', () => null);

  await app.store.dispatch(api.endpoints.deletePass.initiate({ passId: '1' }));
  await flushPromises();

  expect(listRoads(app)).toEqual([]);
});

test('a failed request keeps the last options, with its error', async () => {
  const app = await startWithPlan();
  app.server.respondTo('POST /routes', () => new Failure());

  await dispatchAndFlush(app, preferencesChanged({ avoidTolls: true }));

  expect(listRoads(app)).toEqual(['Main Street', 'Coast Road']);
  expect(selectRoutesError(app.store.getState())?.code).toBe('unreachable');
});

test('options that miss a new stop are not kept', async () => {
  const app = await startWithPlan();
  app.server.respondTo('POST /routes', () => new Failure());

  await dispatchAndFlush(app, stopAdded(buildPlace('Bakery', '500,500')));

  expect(listRoads(app)).toEqual([]);
});

test('a ninth stop is not added', async () => {
  const { store } = await startWithPlan();

  for (let number = 1; number <= 9; number += 1) {
    store.dispatch(stopAdded(buildPlace(`Stop ${number}`, `0,${number}00`)));
  }

  expect(selectItinerary(store.getState()).stops).toHaveLength(8);
});

test('a late response to an earlier request is dropped', async () => {
  const app = await startWithPlan();
  const respondLate = jest.fn();
  app.server.respondTo(
    'POST /routes',
    () => new Promise(resolve => respondLate.mockImplementation(resolve))
  );
  await dispatchAndFlush(app, preferencesChanged({ avoidHighways: true }));
  serveRoutes(app, [{ via: 'Free Road' }]);
  await dispatchAndFlush(app, preferencesChanged({ avoidTolls: true }));

  respondLate({ routes: [], warnings: [] });
  await flushPromises();

  expect(listRoads(app)).toEqual(['Free Road']);
});

test('a refresh keeps the road that the driver selected', async () => {
  const app = await startWithPlan();
  selectSecondRoute(app);
  serveRoutes(app, [{ via: 'Bypass' }, { via: 'Coast Road', durationS: 999 }]);

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(selectSelectedRoute(app.store.getState())).toMatchObject({
    via: 'Coast Road',
    durationS: 999,
  });
});

test('a refresh after 2 minutes starts from the car’s new position', async () => {
  const app = await startWithPlan();
  app.device.emitFix(toPosition('0,500'));

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(listRequestBodies(app)).toMatchObject([
    { origin: toPosition('0,0') },
    { origin: toPosition('0,500') },
  ]);
});

test('without a fix, routes start from the manual start point', async () => {
  const app = await startTestApp();
  await dispatchAndFlush(app, destinationChosen(MUSEUM));

  await dispatchAndFlush(app, manualPositionSet(buildPlace('Hotel', '0,500')));

  expect(listRequestBodies(app)).toMatchObject([
    { origin: toPosition('0,500') },
  ]);
});

test('a closed plan is not refreshed', async () => {
  const app = await startWithPlan();

  app.store.dispatch(planClosed());
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(listRequestBodies(app)).toHaveLength(1);
});

test('a fix does not request routes', async () => {
  const app = await startWithPlan();

  app.device.emitFix(toPosition('0,20'));
  await flushPromises();

  expect(listRequestBodies(app)).toHaveLength(1);
});

test.each([
  [10, 90],
  [0, undefined],
])('at %d m/s the requested heading is %s', async (speedMps, expected) => {
  const app = await startWithPlan();
  app.device.emitFix({ ...toPosition('0,0'), speedMps, headingDeg: 90.4 });

  await dispatchAndFlush(app, routesRetried());

  const request = listRequestBodies(app).at(-1) as { headingDeg?: number };
  expect(request.headingDeg).toBe(expected);
});

test('a request from a chosen origin omits the car’s heading', async () => {
  const app = await startWithPlan();
  app.device.emitFix({ ...toPosition('0,0'), speedMps: 10, headingDeg: 90 });

  await dispatchAndFlush(app, originChosen(buildPlace('Harbor', '4000,0')));

  expect(listRequestBodies(app).at(-1)).not.toHaveProperty('headingDeg');
});
