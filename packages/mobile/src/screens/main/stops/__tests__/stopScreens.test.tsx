import { act, screen } from '@testing-library/react-native';
import { DEMO_POSES } from '../../../../../dev/device/demoPoses';
import { buildPlace } from '../../../../../dev/fixtures/drawnRoutes';
import { buildFuelPrice, buildPoi } from '../../../../../dev/fixtures/pois';
import { Failure } from '../../../../../dev/testing/FixedJsonServer';
import {
  advanceTimers,
  choosePlace,
} from '../../../../../dev/testing/mapScreenActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import {
  fillField,
  pressLabel,
  pressText,
} from '../../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../../dev/testing/testAccount';
import { pickPosition } from '../../../../helpers/positions';
import type { RoutePoi } from '../../../../services/api.generated';
import {
  MAX_STOP_COUNT,
  stopsChanged,
} from '../../../../store/planning/planSlice';

const STATION_AT_CAR = buildPoi('Corner station', {
  ...pickPosition(DEMO_POSES.pocitos),
  id: 'n1',
  fuelPrices: [buildFuelPrice('1.8')],
});

async function renderPreview(pois: RoutePoi[]): Promise<TestApp> {
  const app = await renderApp();
  serveAccount(app.server);
  app.server.respondTo('GET /poi', ({ params }) => ({
    pois: pois.filter(({ kind }) => kind === params.kind),
  }));
  await act(() => signInTestUser(app));
  await pressText('Where to?');
  await choosePlace('Teatro Solís');
  return app;
}

async function openAlongRoute(): Promise<void> {
  await pressLabel('Along your route');
  await advanceTimers();
}

async function renderAlongRoute(pois: RoutePoi[]): Promise<TestApp> {
  const app = await renderPreview(pois);
  await openAlongRoute();
  return app;
}

async function savePetrolPrice(text: string) {
  await pressText(STATION_AT_CAR.name);
  await pressText('Update prices');
  await fillField('Petrol', text);
  await pressText('Save prices');
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the connector filter lists only chargers with that connector', async () => {
  await renderAlongRoute([
    buildPoi('Mall', { kind: 'ev', connectors: [{ type: 'CCS2', kw: 150 }] }),
    buildPoi('Hotel', { kind: 'ev', connectors: [{ type: 'Type 2', kw: 22 }] }),
  ]);
  await pressText('Charging');
  await advanceTimers();

  await pressText('Any plug');
  await pressText('CCS2');

  expect(screen.getByText('Mall')).toBeOnTheScreen();
  expect(screen.queryByText('Hotel')).not.toBeOnTheScreen();
});

test('a distant station offers no price update', async () => {
  await renderAlongRoute([
    { ...STATION_AT_CAR, lat: STATION_AT_CAR.lat + 0.01 },
  ]);

  await pressText(STATION_AT_CAR.name);

  expect(screen.getByText(/update prices at the station/)).toBeOnTheScreen();
  expect(screen.queryByText('Update prices')).not.toBeOnTheScreen();
});

test('text that is not a price is refused before any request', async () => {
  const { server } = await renderAlongRoute([STATION_AT_CAR]);

  await savePetrolPrice('1.8.5');

  expect(screen.getByText(/^Enter a number above 0/)).toBeOnTheScreen();
  expect(server.listRequests('PUT /poi/*/fuel-prices')).toEqual([]);
});

test('a failed save shows its error and keeps the typed price', async () => {
  const { server } = await renderAlongRoute([STATION_AT_CAR]);
  server.respondTo('PUT /poi/*/fuel-prices', () => new Failure());

  await savePetrolPrice('1,85');

  expect(screen.getByText(/Can’t reach Clearway/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Petrol')).toHaveDisplayValue('1,85');
});

test('a trip with the maximum stop count offers no search for another', async () => {
  const app = await renderPreview([STATION_AT_CAR]);
  const stops = Array(MAX_STOP_COUNT).fill(buildPlace('Bakery', '0,500'));
  act(() => void app.store.dispatch(stopsChanged(stops)));
  await advanceTimers();

  await openAlongRoute();

  expect(screen.getByText(/^A trip can have up to 8/)).toBeOnTheScreen();
  expect(screen.queryByText('Search for another stop')).not.toBeOnTheScreen();
});
