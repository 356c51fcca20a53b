import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEMO_POSES } from '../../../../../dev/device/demoPoses';
import { SimulatedDevice } from '../../../../../dev/device/SimulatedDevice';
import {
  buildPlace,
  toPosition,
} from '../../../../../dev/fixtures/drawnRoutes';
import region from '../../../../../dev/fixtures/responses/region.json';
import { FixedJsonServer } from '../../../../../dev/testing/FixedJsonServer';
import {
  advanceTimers,
  getMapProps,
  layOutMap,
} from '../../../../../dev/testing/mapScreenActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pickPosition } from '../../../../helpers/positions';

const NEARBY_POSITION = { lat: -34.9156, lng: -56.1487 };

/** Pans the map, and then moves the car to `NEARBY_POSITION`. */
async function panAndMoveCar(): Promise<void> {
  const { device } = await renderApp();
  layOutMap();
  act(() => getMapProps().onUserMove!());
  act(() => device.emitFix(NEARBY_POSITION));
  await advanceTimers();
}

async function renderWithoutPermission(): Promise<SimulatedDevice> {
  const device = new SimulatedDevice();
  device.locationPermission.set('denied');
  await renderApp({ device });
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a map that was panned stops following the car', async () => {
  await panAndMoveCar();

  expect(getMapProps().camera.center).toEqual(pickPosition(DEMO_POSES.pocitos));
});

test('the locate button centers a map that was panned', async () => {
  await panAndMoveCar();

  fireEvent.press(screen.getByLabelText('Show my location'));

  expect(getMapProps().camera.center).toEqual(NEARBY_POSITION);
});

test('a long press leads to routes to the pressed position', async () => {
  const { server } = await renderApp();
  server.respondTo('GET /search/reverse', () =>
    buildPlace('Avenida Brasil 3017', '0,40')
  );
  layOutMap();
  act(() => getMapProps().onLongPress!(toPosition('0,0')));
  await advanceTimers();

  fireEvent.press(screen.getByText('Drive here'));
  await advanceTimers();

  expect(screen.getByLabelText(/^To Avenida Brasil 3017/)).toBeOnTheScreen();
  expect(server.listRequests('POST /routes')).toMatchObject([
    { body: { destination: toPosition('0,0') } },
  ]);
});

test('without location permission, Open Settings opens the system settings', async () => {
  const device = await renderWithoutPermission();

  fireEvent.press(screen.getByText('Open Settings'));

  expect(device.settingsOpenCount).toBe(1);
});

test('location that is allowed in system settings takes effect on return', async () => {
  const device = await renderWithoutPermission();
  layOutMap();

  act(() => device.changeLocationPermission('granted'));
  await advanceTimers();
  act(() => device.emitFix(NEARBY_POSITION));
  await advanceTimers();

  expect(getMapProps().camera.center).toEqual(NEARBY_POSITION);
});

test('a driver outside the region is told where routes exist', async () => {
  const server = new FixedJsonServer();
  server.respondTo('GET /region', () => ({
    ...region,
    name: 'Utrecht',
    bbox: [5, 52, 5.2, 52.2],
  }));

  await renderApp({ server });
  await advanceTimers();

  expect(screen.getByText(/You’re outside Utrecht/)).toBeOnTheScreen();
});

test('with the system’s location setting off, the map says so', async () => {
  const { device } = await renderApp();

  act(() => device.isLocationEnabled.set(false));

  expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
});
