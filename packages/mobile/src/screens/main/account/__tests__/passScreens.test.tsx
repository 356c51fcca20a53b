import { act, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../../dev/fixtures/drawnRoutes';
import { Failure } from '../../../../../dev/testing/FixedJsonServer';
import { choosePlace } from '../../../../../dev/testing/mapScreenActions';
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
} from '../../../../../dev/testing/testAccount';
import { api } from '../../../../services/api.generated';

const PASS_TYPES = [
  { type: 'hov:UY', kind: 'hov', region: 'UY', regionName: 'Uruguay' },
  {
    type: 'vignette:AT',
    kind: 'vignette',
    region: 'AT',
    regionName: 'Austria',
  },
  {
    type: 'vignette:SI',
    kind: 'vignette',
    region: 'SI',
    regionName: 'Slovenia',
  },
];
const VIGNETTE = {
  ...PASS_TYPES[1],
  id: 'pass-1',
  label: 'Annual vignette',
  validUntil: '2027-06-15',
};

async function renderSignedIn(passes: object[] = []): Promise<TestApp> {
  const app = await renderApp();
  serveAccount(app.server);
  app.server.respondTo('GET /pass-types', () => ({ passTypes: PASS_TYPES }));
  app.server.respondTo('GET /passes', () => ({ passes }));
  app.server.respondTo('POST /passes', () => VIGNETTE);
  await act(() => signInTestUser(app));
  return app;
}

async function typeNewPassName(name: string) {
  await openMenuPage('Passes');
  await pressText('Add a pass');
  await fillField('Name', name);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the note on a hidden route preselects its pass type', async () => {
  const { server } = await renderSignedIn();
  server.respondTo('POST /routes', () => ({
    routes: [buildRoute('0,0 0,3000', { missingPassTypes: ['vignette:SI'] })],
    warnings: [],
  }));
  await pressText('Where to?');
  await choosePlace('Teatro Solís');

  await pressText('Add pass');
  await pressText('Save pass');

  expect(server.listRequests('POST /passes')).toMatchObject([
    { body: { kind: 'vignette', region: 'SI', label: 'Slovenia vignette' } },
  ]);
});

// At this instant the two zones have different dates, so one case fails in
// whichever zone the phone is.
test.each([
  ['Pacific/Honolulu', 'Expires today'],
  ['Pacific/Auckland', /^Expired/],
])('a status follows the date of a region in %s', async (timeZone, status) => {
  const { device, store } = await renderSignedIn([VIGNETTE]);
  device.timeMs = Date.parse('2027-06-15T18:00:00Z');
  act(() => {
    store.dispatch(
      api.util.updateQueryData('getRegion', undefined, region => {
        region.timeZone = timeZone;
      })
    );
  });

  await openMenuPage('Passes');

  expect(screen.getByText(status)).toBeOnTheScreen();
});

test('leaving the editor asks before typed text is discarded', async () => {
  await renderSignedIn();
  await typeNewPassName('Company car');

  await pressLabel('Back');
  await pressText('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Company car');
});

test('Discard closes the editor', async () => {
  await renderSignedIn();
  await typeNewPassName('Company car');
  await pressLabel('Back');

  await pressText('Discard');

  expect(screen.queryByText('Save pass')).not.toBeOnTheScreen();
});

test('a failed save keeps the typed values for a retry', async () => {
  const { server } = await renderSignedIn();
  server.respondTo('POST /passes', () => new Failure());
  await typeNewPassName('Company car');
  await pressText('Save pass');

  await pressText('Retry');

  expect(server.listRequests('POST /passes')[1]).toMatchObject({
    body: { label: 'Company car' },
  });
});
