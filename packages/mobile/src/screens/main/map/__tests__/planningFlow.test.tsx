import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPlace } from '../../../../../dev/fixtures/drawnRoutes';
import fixedOptions from '../../../../../dev/fixtures/responses/routes.json';
import { startNorthboundDrive } from '../../../../../dev/testing/alertActions';
import { Failure } from '../../../../../dev/testing/FixedJsonServer';
import {
  advanceTimers,
  choosePlace,
  getOverlay,
  layOutMap,
} from '../../../../../dev/testing/mapScreenActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../../helpers/units';

async function previewTheatre() {
  fireEvent.press(screen.getByText('Where to?'));
  await choosePlace('Teatro Solís');
}

async function previewWithStops(): Promise<void> {
  const { server } = await renderApp();
  await previewTheatre();
  const stops = [buildPlace('Bakery', '0,500'), buildPlace('School', '0,900')];
  server.respondTo('GET /search', () => ({ results: stops }));
  for (const { name } of stops) {
    fireEvent.press(screen.getByLabelText('Add a stop'));
    await choosePlace(name);
  }
}

const listStopNames = (): string[] =>
  screen.queryAllByText(/^(Bakery|School)$/).map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a search result leads to its route options', async () => {
  await renderApp();

  await previewTheatre();

  expect(screen.getByText('Fastest · via Avenida Sarmiento')).toBeOnTheScreen();
});

test('pressing the label of an alternative selects it', async () => {
  await renderApp();
  await previewTheatre();
  layOutMap();
  const { data, onPress } = getOverlay('labels');

  act(() => onPress!(data.features[1]!));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Rambla Mahatma Gandhi/
  );
});

test('a stop moves earlier', async () => {
  await previewWithStops();

  fireEvent.press(screen.getByLabelText('Move School earlier'));
  await advanceTimers();

  expect(listStopNames()).toEqual(['School', 'Bakery']);
});

test('a stop is removed', async () => {
  await previewWithStops();

  fireEvent.press(screen.getByLabelText('Remove Bakery'));
  await advanceTimers();

  expect(listStopNames()).toEqual(['School']);
});

test('a departure in the past cannot be set', async () => {
  const { device } = await renderApp();
  await previewTheatre();
  fireEvent.press(screen.getByText('Leave later'));

  fireEvent(
    screen.getByLabelText('Departure time'),
    'change',
    new Date(device.timeMs - HOUR_MS)
  );

  expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();
});

test('a toll without a price is shown as unknown, not as free', async () => {
  const { server } = await renderApp();
  server.respondTo('POST /routes', () => ({
    routes: [{ ...fixedOptions.routes[0], hasToll: true, tollCost: null }],
    warnings: [],
  }));

  await previewTheatre();

  expect(screen.getByText('Toll, price unknown')).toBeOnTheScreen();
});

test('a place outside the region gives the reason, without Retry', async () => {
  const { server } = await renderApp();
  server.respondTo('POST /routes', () => new Failure(422, 'not_covered'));

  await previewTheatre();

  expect(screen.getByText(/outside the area/)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('a drive that starts outside the phone opens Drive over any screen', async () => {
  const app = await renderApp();
  fireEvent.press(screen.getByText('Where to?'));

  act(() => void startNorthboundDrive(app));
  await advanceTimers();

  expect(screen.getByLabelText(/^End/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search for a place')).not.toBeOnTheScreen();
});
