import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildPlace } from '../../../../../dev/fixtures/drawnRoutes';
import { Failure } from '../../../../../dev/testing/FixedJsonServer';
import { typeQuery } from '../../../../../dev/testing/mapScreenActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import {
  pressLabel,
  pressText,
} from '../../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
} from '../../../../../dev/testing/testAccount';
import { spacing } from '../../../../theme';

const BAKERY = buildPlace('Bakery', '0,500');
const SAVED_BAKERY = {
  ...BAKERY,
  id: 'place-1',
  kind: 'custom',
  label: 'Bakery',
};

async function searchForBakery(savedPlaces: object[] = []): Promise<TestApp> {
  const app = await renderApp();
  serveAccount(app.server);
  app.server.respondTo('GET /places', () => ({ places: savedPlaces }));
  app.server.respondTo('GET /search', () => ({ results: [BAKERY] }));
  await act(() => signInTestUser(app));
  await pressText('Where to?');
  await typeQuery('bak');
  return app;
}

function showKeyboard(height: number): void {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } })
  );
}

beforeEach(() => jest.useFakeTimers());

test('a failed search keeps the last results, with an error line', async () => {
  const { device } = await searchForBakery();

  act(() => device.isOnline.set(false));
  await typeQuery('bakery');

  expect(screen.getByText(/Can’t reach Clearway/)).toBeOnTheScreen();
  expect(screen.getByText('Bakery')).toBeOnTheScreen();
});

test('the star of a saved result deletes that place', async () => {
  const { server } = await searchForBakery([
    { ...SAVED_BAKERY, label: 'Bread' },
  ]);
  server.respondTo('DELETE /places/*', () => null);

  await pressLabel(/^Bakery is saved/);
  await pressText('Delete');

  expect(server.listRequests('DELETE /places/place-1')).toHaveLength(1);
});

test('results below a matching saved place have their own heading', async () => {
  await searchForBakery([SAVED_BAKERY]);

  expect(screen.getByText('Saved places')).toBeOnTheScreen();
  expect(screen.getByText('Results')).toBeOnTheScreen();
});

test('saving a result inserts no row above the results', async () => {
  const { server } = await searchForBakery();
  server.respondTo('POST /places', () => SAVED_BAKERY);
  server.respondTo('GET /places', () => ({ places: [SAVED_BAKERY] }));

  await pressLabel('Save Bakery');

  expect(await screen.findByLabelText(/^Bakery is saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Saved places')).not.toBeOnTheScreen();
});

test('the toast of a failed save is above the keyboard', async () => {
  const { server } = await searchForBakery();
  server.respondTo('POST /places', () => new Failure());
  showKeyboard(300);

  await pressLabel('Save Bakery');

  const toast = screen.getByTestId('toast');
  expect(toast).toHaveTextContent(/Can’t reach Clearway/);
  expect(toast).toHaveStyle({ bottom: 300 + spacing.lg });
});
