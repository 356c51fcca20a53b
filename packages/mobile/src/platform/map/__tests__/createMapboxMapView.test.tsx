import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { buildRoute } from '../../../../dev/fixtures/drawnRoutes';
import { buildReport } from '../../../../dev/fixtures/reports';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { FIX_ANIMATION_MS } from '../../../components/map/camera';
import { RoadMap, type RoadMapProps } from '../../../components/map/RoadMap';
import { AppProviders } from '../../../context/AppProviders';
import { createMapboxMapView } from '../createMapboxMapView';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
// Both native modules export this event; the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const CENTER = { lat: -34.9, lng: -56.16 };
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 844 } } };

async function renderMap(token: string, props: Partial<RoadMapProps> = {}) {
  const { adapters, store } = await startTestApp({
    adapters: { MapView: createMapboxMapView(token) },
  });
  const createElement = (mapProps: Partial<RoadMapProps>) => (
    <AppProviders adapters={adapters} store={store}>
      <RoadMap camera={{ center: CENTER, zoom: 16 }} {...mapProps} />
    </AppProviders>
  );
  render(createElement(props));
  fireEvent(screen.root, 'layout', LAYOUT_EVENT);
  await act(flushPromises);
  // Mapbox mounts its children after its own layout.
  const map = screen.queryByTestId('map');
  if (map) fireEvent(map, 'layout', LAYOUT_EVENT);
  await act(flushPromises);
  return (nextProps: Partial<RoadMapProps>) =>
    screen.rerender(createElement(nextProps));
}

const findNativeProps = (type: string, id: string) =>
  screen.root.find(node => String(node.type) === type && node.props.id === id)
    .props;

function emitCameraChange(isGestureActive: boolean) {
  const bounds = { sw: [-56.17, -34.91], ne: [-56.15, -34.89] };
  act(() =>
    screen.UNSAFE_getByType(MapView).props.onCameraChanged({
      properties: { bounds, zoom: 15 },
      gestures: { isGestureActive },
    })
  );
}

beforeEach(() => jest.clearAllMocks());

test('a missing token shows a message and calls no native code', async () => {
  await renderMap('');

  expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('nothing creates a map until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap('pk.test');

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(0);
});

test('the map mounts with telemetry off', async () => {
  await renderMap('pk.test');

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(1);
});

test('a route becomes a GeoJSON source and line layers under the labels', async () => {
  await renderMap('pk.test', { route: buildRoute('0,0 0,500') });

  const { features } = JSON.parse(
    findNativeProps('RNMBXShapeSource', 'route').shape
  );
  expect(features[0].geometry.coordinates[0]).toEqual([CENTER.lng, CENTER.lat]);
  expect(findNativeProps('RNMBXLineLayer', 'route-line')).toMatchObject({
    sourceID: 'route',
    slot: 'middle',
    reactStyle: { lineCap: { stylevalue: { value: 'round' } } },
  });
});

test('a press on an alert pin gives its report id', async () => {
  const onPressReport = jest.fn();
  await renderMap('pk.test', {
    reports: [buildReport({ id: 'pothole' })],
    onPressReport,
  });
  const source = findNativeProps('RNMBXShapeSource', 'reports');

  source.onMapboxShapeSourcePress({
    nativeEvent: { payload: JSON.parse(source.shape) },
  });

  expect(onPressReport).toHaveBeenCalledWith('pothole');
});

test('the camera and the attribution allow for the sheet', async () => {
  await renderMap('pk.test', { padding: { bottom: 300 } });

  expect(
    screen.root.find(node => 'defaultSettings' in node.props).props
      .defaultSettings
  ).toMatchObject({
    centerCoordinate: [CENTER.lng, CENTER.lat],
    padding: { paddingBottom: 300 },
  });
  const { logoPosition } = screen.UNSAFE_getByType(MapView).props;
  expect(logoPosition.bottom).toBeGreaterThan(300);
});

test('a gesture is reported once, and a camera animation never', async () => {
  const onUserMove = jest.fn();
  await renderMap('pk.test', { onUserMove });

  [false, true, true, false].forEach(emitCameraChange);

  expect(onUserMove).toHaveBeenCalledTimes(1);
});

describe('the puck', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('keeps pointing up under a heading-up camera', async () => {
    await renderMap('pk.test', {
      camera: { center: CENTER, zoom: 17, headingDeg: 90, isFollowing: true },
      puck: { position: CENTER, headingDeg: 90, variant: 'arrow' },
    });

    expect(
      findNativeProps('RNMBXSymbolLayer', 'puck').reactStyle
    ).toMatchObject({
      iconRotate: { stylevalue: { value: 0 } },
      iconRotationAlignment: { stylevalue: { value: 'viewport' } },
    });
  });

  test('does not intercept a press on a pin under it', async () => {
    await renderMap('pk.test', { puck: { position: CENTER, variant: 'dot' } });

    expect(findNativeProps('RNMBXShapeSource', 'puck').hasPressListener).toBe(
      false
    );
  });

  test('animates to a new position', async () => {
    const updateMap = await renderMap('pk.test', {
      puck: { position: CENTER, variant: 'dot' },
    });

    updateMap({
      puck: { position: { ...CENTER, lat: -34.8 }, variant: 'dot' },
    });
    act(() => jest.advanceTimersByTime(FIX_ANIMATION_MS / 2));

    const { coordinates } = JSON.parse(
      findNativeProps('RNMBXShapeSource', 'puck').shape
    );
    expect(coordinates[1]).toBeCloseTo(-34.85);
  });
});
