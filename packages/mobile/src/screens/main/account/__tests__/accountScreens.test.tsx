import { act, screen } from '@testing-library/react-native';
import { advanceSeconds } from '../../../../../dev/testing/advanceSeconds';
import { renderApp } from '../../../../../dev/testing/renderApp';
import {
  fillField,
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../../dev/testing/startTestApp';
import {
  serveAccount,
  signInTestUser,
  TEST_USER,
} from '../../../../../dev/testing/testAccount';

const THEATRE_POSITION = { lat: -34.908, lng: -56.2 };
const SAVED_PLACE = {
  id: 'place-1',
  kind: 'custom',
  label: 'Theatre',
  address: 'Reconquista',
  ...THEATRE_POSITION,
};
const PLANNED_TRIP = {
  id: 'trip-1',
  status: 'planned',
  origin: { lat: -34.91, lng: -56.15 },
  destination: THEATRE_POSITION,
  destinationName: 'Teatro Solís',
  stops: [],
  departAt: '2099-01-01T11:00:00Z',
  etaAt: '2099-01-01T11:20:00Z',
  distanceM: 6000,
};

let app: TestApp;

async function openPrivacy() {
  await openMenuPage('Settings');
  await pressText('Privacy');
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  serveAccount(app.server);
  app.server.respondTo('GET /places', () => ({ places: [SAVED_PLACE] }));
  await act(() => signInTestUser(app));
});

test('a tap on a saved place previews the routes to it', async () => {
  await openMenuPage('Saved places');

  await pressText('Theatre');
  await advanceSeconds(1);

  expect(app.server.listRequests('POST /routes')).toMatchObject([
    { body: { destination: THEATRE_POSITION } },
  ]);
  expect(screen.getByText(/^Fastest/)).toBeOnTheScreen();
});

test('a planned trip is cancelled from Trips', async () => {
  let trip = PLANNED_TRIP;
  app.server.respondTo('GET /trips', () => ({ trips: [trip] }));
  app.server.respondTo(
    'PATCH /trips/trip-1',
    ({ body }) => (trip = { ...trip, ...(body as object) })
  );
  await openMenuPage('Trips');
  await advanceSeconds(1);

  await pressLabel('Cancel the trip to Teatro Solís');
  await pressText('Cancel trip');
  await advanceSeconds(1);

  expect(trip.status).toBe('cancelled');
  expect(screen.queryByText('Planned')).toBeNull();
});

test('a privacy setting that is changed offline reverts, with a notice', async () => {
  await openPrivacy();
  act(() => app.device.isOnline.set(false));

  await pressText('Location history');

  expect(screen.getByText(/wasn’t changed/)).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: /Location history/ })
  ).not.toBeChecked();
});

test('the export saves the server’s data as a file', async () => {
  const userData = { user: TEST_USER, places: [SAVED_PLACE] };
  app.server.respondTo('GET /me/export', () => userData);
  await openPrivacy();

  await pressText('Export my data');

  expect(app.device.savedFiles.map(file => JSON.parse(file.content))).toEqual([
    userData,
  ]);
});

test('a new display name shows in Settings', async () => {
  await openMenuPage('Settings');
  await pressText('Display name');

  await fillField('Name', 'Night owl');
  await pressText('Save');

  expect(await screen.findByText('Night owl')).toBeOnTheScreen();
});

test('signing out returns to guest mode', async () => {
  await openMenuPage('Settings');
  await pressText('Sign out');
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();

  await pressText('Sign out');

  expect(screen.getByText('You’re signed out')).toBeOnTheScreen();
  expect(screen.getByText('Sign in')).toBeOnTheScreen();
});
