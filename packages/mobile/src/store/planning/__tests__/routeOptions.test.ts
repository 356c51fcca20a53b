import { buildPlace, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  dispatchAndFlush,
  serveRoutes,
  startWithPlan,
} from '../../../../dev/testing/planningActions';
import {
  flushPromises,
  type TestApp,
} from '../../../../dev/testing/startTestApp';
import { DAY_MS, MINUTE_MS } from '../../../helpers/units';
import { api } from '../../../services/api.generated';
import { selectActiveRoute } from '../../driving/driveSlice';
import { preferencesChanged } from '../../preferencesSlice';
import {
  originChosen,
  planClosed,
  plannedTimeChosen,
  routeSelected,
  selectRoutes,
  selectRoutesError,
  selectSelectedRoute,
  stopAdded,
} from '../planSlice';
import { routesRetried } from '../routeListeners';
import { startPlannedDrive } from '../startPlannedDrive';

const listRoads = ({ store }: TestApp) =>
  selectRoutes(store.getState()).map(({ via }) => via);

const listRequestBodies = ({ server }: TestApp) =>
  server.listRequests('POST /routes').map(({ body }) => body);

function selectSecondRoute({ store }: TestApp) {
  store.dispatch(routeSelected(selectRoutes(store.getState())[1]!.id));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('route options', () => {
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

    await app.store.dispatch(
      api.endpoints.deletePass.initiate({ passId: '1' })
    );
    sendStaleResponse();
    await flushPromises();

    expect(listRoads(app)).toEqual(['Main Street']);
  });

  test('deleting a pass hides the route that needed it', async () => {
    const app = await startWithPlan([{ via: 'Carpool Way' }]);
    serveRoutes(app, [{ via: 'Carpool Way', missingPassTypes: ['hov:UY'] }]);
    app.server.respondTo('DELETE /passes/*', () => null);

    await app.store.dispatch(
      api.endpoints.deletePass.initiate({ passId: '1' })
    );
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
    serveRoutes(app, [
      { via: 'Bypass' },
      { via: 'Coast Road', durationS: 999 },
    ]);

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(selectSelectedRoute(app.store.getState())).toMatchObject({
      via: 'Coast Road',
      durationS: 999,
    });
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
});

describe('Go', () => {
  test('starts the selected route as it was previewed', async () => {
    const app = await startWithPlan();
    selectSecondRoute(app);
    const previewedRoute = selectSelectedRoute(app.store.getState());

    await app.store.dispatch(startPlannedDrive());

    expect(selectActiveRoute(app.store.getState())).toEqual(previewedRoute);
  });

  test('routes again over the selected road when the car has moved', async () => {
    const app = await startWithPlan();
    selectSecondRoute(app);
    app.device.emitFix(toPosition('200,0'));

    await app.store.dispatch(startPlannedDrive());

    expect(listRequestBodies(app)[1]).toMatchObject({
      origin: toPosition('200,0'),
    });
    expect(selectActiveRoute(app.store.getState())?.via).toBe('Coast Road');
  });

  test('routes again for now when the preview was for tomorrow', async () => {
    const app = await startWithPlan();
    const timeMs = app.device.timeMs + DAY_MS;
    await dispatchAndFlush(
      app,
      plannedTimeChosen({ kind: 'departAt', timeMs })
    );

    await app.store.dispatch(startPlannedDrive());

    expect(listRequestBodies(app).at(-1)).not.toHaveProperty('departAt');
  });

  test('offline, starts the route that was previewed from the car', async () => {
    const app = await startWithPlan();
    app.device.emitFix(toPosition('0,200'));
    app.server.respondTo('POST /routes', () => new Failure());

    await app.store.dispatch(startPlannedDrive());

    expect(selectActiveRoute(app.store.getState())?.via).toBe('Main Street');
  });

  test('offline, refuses a route that starts somewhere else', async () => {
    const app = await startWithPlan();
    await dispatchAndFlush(app, originChosen(buildPlace('Harbor', '4000,0')));
    app.server.respondTo('POST /routes', () => new Failure());

    await app.store.dispatch(startPlannedDrive());

    expect(selectActiveRoute(app.store.getState())).toBeNull();
    expect(app.store.getState().toast.current?.tone).toBe('error');
  });
});
