import { screen } from '@testing-library/react-native';
import { advanceSeconds } from '../../../../../dev/testing/advanceSeconds';
import { renderApp } from '../../../../../dev/testing/renderApp';
import {
  fillField,
  openMenuPage,
  pressLabel,
  pressText,
} from '../../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../../dev/testing/startTestApp';

let app: TestApp;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  await openMenuPage('Settings');
});

test.each([
  { offset: '0%', label: 'Decrease' },
  { offset: '20%', label: 'Increase' },
])(
  '$label is disabled at a speed offset of $offset',
  async ({ offset, label }) => {
    await pressText('Speed warning');

    await pressText(offset);

    expect(screen.getByLabelText(label)).toBeDisabled();
  }
);

test('the summary of Alerts counts a disabled type', async () => {
  await pressText('Alerts');

  await pressText('Police');
  await pressLabel('Back');

  expect(screen.getByText('10 of 11 on')).toBeOnTheScreen();
});

test('choosing a country that bans camera alerts hides their setting', async () => {
  app.server.respondTo('GET /countries', () => ({
    countries: [{ code: 'TR', name: 'Türkiye' }],
  }));
  app.server.respondTo('GET /features', ({ params }) => ({
    cameraAlerts: params.country !== 'TR',
  }));
  expect(screen.getByText('Camera alerts')).toBeOnTheScreen();
  await pressText('Country');
  await advanceSeconds(1);

  await fillField('Search countries', 'turkiye');
  await pressText('Türkiye');

  expect(screen.getByText('Speed warning')).toBeOnTheScreen();
  expect(screen.queryByText('Camera alerts')).toBeNull();
});

test.each([
  ['bissau', 'Guinea-Bissau'],
  ['burma', 'Myanmar (Burma)'],
])('the country search "%s" finds %s', async (query, name) => {
  app.server.respondTo('GET /countries', () => ({
    countries: [
      { code: 'GW', name: 'Guinea-Bissau' },
      { code: 'MM', name: 'Myanmar (Burma)' },
    ],
  }));
  await pressText('Country');
  await advanceSeconds(1);

  await fillField('Search countries', query);

  expect(screen.getByText(name)).toBeOnTheScreen();
});

test('the language changes at once', async () => {
  await pressText('Language');

  await pressText('Español');

  expect(screen.getByText('Idioma')).toBeOnTheScreen();
});
