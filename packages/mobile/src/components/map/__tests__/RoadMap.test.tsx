import { act, render, screen } from '@testing-library/react-native';
import type { LineString } from 'geojson';
import { buildRoute, toPosition } from '../../../../dev/fixtures/drawnRoutes';
import region from '../../../../dev/fixtures/responses/region.json';
import { buildReport } from '../../../../dev/fixtures/reports';
import { FixedJsonServer } from '../../../../dev/testing/FixedJsonServer';
import {
  getMapProps,
  getOverlay,
  layOutMap,
} from '../../../../dev/testing/mapScreenActions';
import {
  flushPromises,
  startTestApp,
} from '../../../../dev/testing/startTestApp';
import { AppProviders } from '../../../context/AppProviders';
import { measureDistanceM } from '../../../guidance/geometry';
import { RoadMap, type RoadMapProps } from '../RoadMap';

const ORIGIN = toPosition('0,0');
const NEIGHBORING_REPORTS = [
  buildReport({ id: 'works', type: 'roadworks', ...toPosition('0,0') }),
  buildReport({ id: 'crash', type: 'accident', ...toPosition('0,150') }),
];

const listProperties = (overlayId: string) =>
  getOverlay(overlayId).data.features.map(({ properties }) => properties);

/** The distances of each line's two ends from the origin. */
const listLineEndsM = (overlayId: string) =>
  getOverlay(overlayId).data.features.map(({ geometry }) => {
    const { coordinates } = geometry as LineString;
    return [coordinates[0]!, coordinates.at(-1)!].map(([lng, lat]) =>
      Math.round(measureDistanceM(ORIGIN, { lat: lat!, lng: lng! }))
    );
  });

/** Returns a function that renders the map again with changed props. */
async function renderMap(
  props: Partial<RoadMapProps>,
  { zoom = 16, server = new FixedJsonServer() } = {}
) {
  const { adapters, store } = await startTestApp({ server });
  const createMap = (changes: Partial<RoadMapProps>) => (
    <AppProviders adapters={adapters} store={store}>
      <RoadMap camera={{ center: ORIGIN, zoom }} {...props} {...changes} />
    </AppProviders>
  );
  render(createMap({}));
  layOutMap();
  act(() =>
    getMapProps().onViewportChange({ bounds: [-56.2, -35, -56.1, -34.8], zoom })
  );
  await act(async () => {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(100);
  });
  return (changes: Partial<RoadMapProps>) =>
    screen.rerender(createMap(changes));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the camera', () => {
  test('an equal camera does not move the map again', async () => {
    const rerender = await renderMap({});
    const firstMove = getMapProps().camera;

    rerender({ camera: { center: { ...ORIGIN }, zoom: 16 } });

    expect(getMapProps().camera).toBe(firstMove);
  });

  test('the same camera moves the map back after a null camera', async () => {
    const rerender = await renderMap({});
    const firstMove = getMapProps().camera;

    rerender({ camera: null });
    rerender({});

    expect(getMapProps().camera).not.toBe(firstMove);
  });
});

describe('alert pins', () => {
  test.each([
    ['last', NEIGHBORING_REPORTS],
    ['first', [...NEIGHBORING_REPORTS].reverse()],
  ])(
    'a cluster has the type of its most urgent report, listed %s',
    async (_, reports) => {
      await renderMap({ reports }, { zoom: 12 });

      expect(listProperties('reports')).toMatchObject([
        { count: '2', image: 'report_accident' },
      ]);
    }
  );

  test('neighbors are separate pins at street level', async () => {
    await renderMap({ reports: NEIGHBORING_REPORTS });

    expect(listProperties('reports')).toHaveLength(2);
  });

  test('tapping a cluster zooms in until it splits', async () => {
    await renderMap({ reports: NEIGHBORING_REPORTS }, { zoom: 12 });
    const { data, onPress } = getOverlay('reports');

    act(() => onPress!(data.features[0]!));

    expect(getMapProps().camera.zoom).toBeGreaterThanOrEqual(15);
  });

  test('the selected alert is never inside a cluster', async () => {
    await renderMap(
      { reports: NEIGHBORING_REPORTS, selectedReportId: 'works' },
      { zoom: 12 }
    );

    expect(listProperties('reports')).toMatchObject([
      { id: 'crash' },
      { id: 'works', isSelected: true },
    ]);
  });
});

describe('the route line', () => {
  const route = buildRoute('0,0 0,5000', {
    traffic: [
      { startM: 0, endM: 2000, level: 'free' },
      { startM: 2000, endM: 2600, level: 'heavy' },
    ],
  });

  test('only congested stretches are colored', async () => {
    await renderMap({ route });

    expect(listLineEndsM('route')).toEqual([
      [0, 5000],
      [2000, 2600],
    ]);
  });

  test('the line starts where the puck’s animation starts', async () => {
    const rerender = await renderMap({ route, drivenM: 300 });

    rerender({ drivenM: 320 });

    expect(listLineEndsM('route-near')).toEqual([[300, 1000]]);
    expect(listLineEndsM('route')[0]).toEqual([1000, 5000]);
  });

  test('the turn arrow points along the road after the turn', async () => {
    const rightTurn = buildRoute('0,0 0,500 500,500');

    await renderMap({ route: rightTurn, turnOffsetM: 500 });

    expect(listProperties('turn-arrow').at(-1)?.bearingDeg).toBeCloseTo(90, 0);
  });

  test('a fix does not rebuild the distant part', async () => {
    const rerender = await renderMap({ route, drivenM: 300 });
    const distantPart = getOverlay('route');

    rerender({ drivenM: 320 });
    rerender({ drivenM: 340 });

    expect(getOverlay('route')).toBe(distantPart);
  });
});

describe('traffic', () => {
  function serveNorthboundJam(drivingSide: string) {
    const server = new FixedJsonServer();
    const { geometry } = buildRoute('0,0 0,400');
    server.respondTo('GET /region', () => ({ ...region, drivingSide }));
    server.respondTo('GET /traffic', () => ({
      segments: [{ geometry, level: 'heavy' }],
    }));
    return server;
  }

  test.each([
    ['right', [0, 400]],
    ['left', [400, 0]],
  ])('a line is directed to lie on the %s', async (side, expectedEndsM) => {
    const server = serveNorthboundJam(side);

    await renderMap({ showsTraffic: true }, { server });

    expect(listLineEndsM('traffic')).toEqual([expectedEndsM]);
  });

  test('free-flowing roads have no color beside a route', async () => {
    const server = new FixedJsonServer();
    const route = buildRoute('0,0 0,400');
    server.respondTo('GET /traffic', () => ({
      segments: ['free', 'heavy'].map(level => ({
        geometry: route.geometry,
        level,
      })),
    }));

    await renderMap({ showsTraffic: true, route }, { server });

    expect(listProperties('traffic')).toMatchObject([{ level: 'heavy' }]);
  });

  test('a jam that has cleared leaves the map at the next refresh', async () => {
    const server = serveNorthboundJam('right');
    await renderMap({ showsTraffic: true }, { server });
    server.respondTo('GET /traffic', () => ({ segments: [] }));

    await act(() => jest.advanceTimersByTimeAsync(16_000));

    expect(listLineEndsM('traffic')).toEqual([]);
  });
});
