import { act, render, screen } from '@testing-library/react-native';
import { Profiler, type ReactElement } from 'react';
import { buildHazard, buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  respondWithRoutes,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import type { TestApp } from '../../../../dev/testing/startTestApp';
import { AppProviders } from '../../../context/AppProviders';
import { checkGpsSignal } from '../../../store/driving/effects/guidance';
import { DriveMessage } from '../banners/DriveMessage';
import { ManeuverBanner } from '../maneuver/ManeuverBanner';
import { TripBar } from '../sheet/TripBar';
import { Speedometer } from '../Speedometer';

function renderOnApp({ adapters, store }: TestApp, element: ReactElement) {
  render(
    <AppProviders adapters={adapters} store={store}>
      {element}
    </AppProviders>
  );
}

test('a fix that changes no figure re-renders nothing around the map', async () => {
  const app = await startTestDrive();
  await driveAlong(app, '0,0 0,10');
  const onRender = jest.fn();
  renderOnApp(
    app,
    <Profiler id="drive" onRender={onRender}>
      <ManeuverBanner />
      <DriveMessage />
      <Speedometer />
      <TripBar />
    </Profiler>
  );
  onRender.mockClear();
  await act(() => driveAlong(app, '0,20 0,21'));
  expect(onRender).not.toHaveBeenCalled();
});

test('the GPS message replaces the off-route message', async () => {
  const app = await startTestDrive();
  app.device.isOnline.set(false);
  await driveAlong(app, '0,0 0,100 200,100');
  renderOnApp(app, <DriveMessage />);
  expect(screen.root).toHaveTextContent(/^Off route/);
  act(() => app.store.dispatch(checkGpsSignal(5000)));
  expect(screen.root).toHaveTextContent(
    'Searching for GPSArrival time is paused'
  );
});

test('the notice of a new route replaces an alert', async () => {
  const app = await startTestDrive();
  respondWithRoutes(
    app,
    buildRoute('100,100 900,100', { hazards: [buildHazard('speed_bump', 300)] })
  );
  await driveAlong(app, '0,0 0,100 120,100');
  renderOnApp(app, <DriveMessage />);
  expect(screen.root).toHaveTextContent(/^New routeArrive at \d\d:\d\d$/);
});
