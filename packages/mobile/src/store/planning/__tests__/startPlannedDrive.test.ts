import { buildPlace, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import { Failure } from '../../../../dev/testing/FixedJsonServer';
import {
  dispatchAndFlush,
  serveRoutes,
  startWithPlan,
} from '../../../../dev/testing/planningActions';
import { type TestApp } from '../../../../dev/testing/startTestApp';
import { DAY_MS } from '../../../helpers/units';
import { selectActiveRoute } from '../../driving/driveSlice';
import {
  locationPermissionChanged,
  manualPositionSet,
} from '../../driving/locationSlice';
import {
  originChosen,
  plannedTimeChosen,
  routeSelected,
  selectRoutes,
  selectSelectedRoute,
} from '../planSlice';
import { routesRetried } from '../routeListeners';
import { selectCanStartDrive, startPlannedDrive } from '../startPlannedDrive';

const listRequestBodies = ({ server }: TestApp) =>
  server.listRequests('POST /routes').map(({ body }) => body);

function selectSecondRoute({ store }: TestApp) {
  store.dispatch(routeSelected(selectRoutes(store.getState())[1]!.id));
}

describe('Go', () => {
  test('starts the selected route as it was previewed', async () => {
    const app = await startWithPlan([{ via: 'Rambla' }, { via: 'Rambla' }]);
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

  test.each([
    { distanceM: 49, expected: 'Main Street' },
    { distanceM: 51, expected: 'Bypass' },
  ])(
    'starts on $expected when the car has moved $distanceM m',
    async ({ distanceM, expected }) => {
      const app = await startWithPlan();
      app.device.emitFix(toPosition(`${distanceM},0`));
      serveRoutes(app, [{ via: 'Bypass' }]);

      await app.store.dispatch(startPlannedDrive());

      expect(selectActiveRoute(app.store.getState())?.via).toBe(expected);
    }
  );

  test('refuses a new route that needs a missing pass', async () => {
    const app = await startWithPlan();
    app.device.emitFix(toPosition('200,0'));
    serveRoutes(app, [{ missingPassTypes: ['hov:UY'] }]);

    await app.store.dispatch(startPlannedDrive());

    expect(selectActiveRoute(app.store.getState())).toBeNull();
  });

  test('is disabled while routes are loading', async () => {
    const { store } = await startWithPlan();
    expect(selectCanStartDrive(store.getState())).toBe(true);

    store.dispatch(routesRetried());

    expect(selectCanStartDrive(store.getState())).toBe(false);
  });

  test('is disabled for a route from a manual start point', async () => {
    const app = await startWithPlan();
    app.store.dispatch(manualPositionSet(buildPlace('Hotel', '0,0')));

    await dispatchAndFlush(app, locationPermissionChanged('denied'));

    expect(selectCanStartDrive(app.store.getState())).toBe(false);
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
