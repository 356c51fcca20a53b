import { act, fireEvent, screen } from '@testing-library/react-native';
import fixedOptions from '../../../../../dev/fixtures/routes.json';
import { startNorthboundDrive } from '../../../../../dev/testing/alertActions';
import { Failure } from '../../../../../dev/testing/FixedJsonServer';
import { renderApp } from '../../../../../dev/testing/renderApp';

/** Runs the search debounce, and the responses and renders that follow it. */
async function advanceTimers() {
  await act(() => jest.advanceTimersByTimeAsync(200));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

async function previewTheatre() {
  fireEvent.press(screen.getByText('Where to?'));
  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'teatro');
  await advanceTimers();
  fireEvent.press(screen.getByText('Teatro Solís'));
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a search result leads to its route options', async () => {
  await renderApp();

  await previewTheatre();

  expect(screen.getByText('Fastest · via Avenida Sarmiento')).toBeOnTheScreen();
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
