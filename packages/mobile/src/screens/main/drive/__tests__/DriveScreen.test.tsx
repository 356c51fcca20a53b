import { act, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../../dev/fixtures/drawnRoutes';
import {
  driveAlong,
  startTestDrive,
} from '../../../../../dev/testing/driveActions';
import { renderApp } from '../../../../../dev/testing/renderApp';
import {
  fillField,
  pressLabel,
  pressText,
} from '../../../../../dev/testing/screenActions';
import type { TestApp } from '../../../../../dev/testing/startTestApp';
import {
  serveAccount,
  TEST_USER,
} from '../../../../../dev/testing/testAccount';
import { selectIsDriving } from '../../../../store/driving/driveSlice';
import { endDrive } from '../../../../store/driving/driveThunks';

let app: TestApp;

const startShortDrive = () =>
  act(() => startTestDrive({ app, route: buildRoute('0,0 0,200') }));

beforeEach(async () => {
  jest.useFakeTimers();
  app = await renderApp();
  await startShortDrive();
});

test('Keep driving leaves the drive active', async () => {
  await pressLabel('End drive');

  await pressText('Keep driving');

  expect(selectIsDriving(app.store.getState())).toBe(true);
});

test('ending the drive returns to Map', async () => {
  await pressLabel('End drive');

  await pressText('End');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});

test('an End dialog that was open on arrival is absent from the next drive', async () => {
  await pressLabel('End drive');
  await act(() => driveAlong(app, '0,0 0,200'));
  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();

  await startShortDrive();

  expect(screen.queryByText('End this drive?')).not.toBeOnTheScreen();
});

test('a drive that ends during sign-in leads to Map afterwards', async () => {
  serveAccount(app.server);
  await pressLabel('Report');
  await pressText('Police');
  await fillField('Email', TEST_USER.email);
  await pressText('Send code');
  act(() => app.store.dispatch(endDrive()));

  await pressLabel('Back');
  await pressLabel('Close');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
});
