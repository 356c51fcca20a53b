import { act, screen } from '@testing-library/react-native';
import { buildRoute } from '../../../dev/fixtures/drawnRoutes';
import { startNorthboundDrive } from '../../../dev/testing/alertActions';
import { driveAlong, startTestDrive } from '../../../dev/testing/driveActions';
import { advanceTimers } from '../../../dev/testing/mapScreenActions';
import { renderApp } from '../../../dev/testing/renderApp';

const getTopOrientation = (): string =>
  screen.UNSAFE_root.findAll(({ props }) => props.screenOrientation).at(-1)!
    .props.screenOrientation;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the app is upright without a drive', async () => {
  await renderApp();

  expect(getTopOrientation()).toBe('portrait_up');
});

test('the app follows the phone’s orientation during a drive', async () => {
  const app = await renderApp();

  act(() => void startNorthboundDrive(app));
  await advanceTimers();

  expect(getTopOrientation()).toBe('default');
});

test('the arrival summary follows the phone’s orientation', async () => {
  const app = await renderApp();
  await act(() => startTestDrive({ app, route: buildRoute('0,0 0,200') }));

  await act(() => driveAlong(app, '0,0 0,200'));

  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  expect(getTopOrientation()).toBe('default');
});
