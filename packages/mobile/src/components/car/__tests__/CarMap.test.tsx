import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  buildTurnRoute,
  startTestDrive,
} from '../../../../dev/testing/driveActions';
import { buildHazard, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import {
  getMapProps,
  getOverlay,
} from '../../../../dev/testing/mapScreenActions';
import { AppProviders } from '../../../context/AppProviders';
import {
  preferencesChanged,
  type PreferencesState,
} from '../../../store/preferencesSlice';
import { CarMap } from '../CarMap';

// The library's mock has default insets, which would hide a missing provider.
jest.unmock('react-native-safe-area-context');

const INSETS = { top: 0, right: 0, bottom: 0, left: 160 };

async function renderCarMap(
  preferences: Partial<PreferencesState> = {}
): Promise<void> {
  const route = buildTurnRoute({ hazards: [buildHazard('camera_speed', 900)] });
  const { adapters, store } = await startTestDrive({ route });
  store.dispatch(preferencesChanged(preferences));
  render(
    <AppProviders adapters={adapters} store={store}>
      <CarMap colorScheme="dark" width={400} height={240} insets={INSETS} />
    </AppProviders>
  );
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 400, height: 240 } },
  });
}

test('the map follows the car, clear of the maneuver card', async () => {
  await renderCarMap();
  expect(screen.getByTestId('map').props.camera).toMatchObject({
    center: { lat: expect.closeTo(toPosition('0,0').lat, 4) },
    padding: { left: INSETS.left },
  });
});

test('the camera centers the car in the lower third of the map', async () => {
  await renderCarMap();

  const carY = (getMapProps().camera.padding.top + 240) / 2;
  expect(carY).toBeGreaterThan(160);
});

test.each([
  { cameraAlerts: true, expectedCount: 1 },
  { cameraAlerts: false, expectedCount: 0 },
])(
  'with cameraAlerts $cameraAlerts, the map has $expectedCount fixed cameras',
  async ({ cameraAlerts, expectedCount }) => {
    await renderCarMap({ cameraAlerts });

    expect(getOverlay('hazards').data.features).toHaveLength(expectedCount);
  }
);

test('the car’s night mode overrides the appearance setting', async () => {
  await renderCarMap({ appearance: 'light' });
  expect(screen.getByTestId('map')).toHaveProp('colorScheme', 'dark');
});

test('with the car display off, a message replaces the map', async () => {
  await renderCarMap({ carDisplay: false });
  expect(screen.getByText('Car display is off')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});
