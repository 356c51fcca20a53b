// The route options on the map, each labelled with its duration.

import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { decodePath } from '../../guidance/geometry';
import { useCoarsePosition } from '../../hooks/planning/useCoarsePosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { MapPadding } from '../../platform/map/types';
import { selectVisibleReports } from '../../store/alerts/selectors';
import { selectFix } from '../../store/driving/locationSlice';
import {
  routeSelected,
  selectItinerary,
  selectRoutes,
  selectSelectedRoute,
} from '../../store/planning/planSlice';
import { computeBounds, fitBounds } from '../map/camera';
import { LiveMap } from '../map/LiveMap';
import { placeRouteLabels } from '../map/routeLabels';

export function PreviewMap({ padding }: { padding: MapPadding }) {
  const dispatch = useAppDispatch();
  const frame = useSafeAreaFrame();
  const { formatDuration } = useFormatter();
  const { origin, stops, destination } = useAppSelector(selectItinerary);
  const routes = useAppSelector(selectRoutes);
  const selectedRoute = useAppSelector(selectSelectedRoute);
  const visibleReports = useAppSelector(selectVisibleReports);
  const fix = useAppSelector(selectFix);
  const position = useCoarsePosition();
  // Routes include their origin, and a moving car must not keep refitting them.
  const start = routes.length > 0 ? null : (origin ?? position);

  const paths = useMemo(
    () => routes.map(({ geometry }) => decodePath(geometry)),
    [routes]
  );
  const pins = useMemo(
    () =>
      [paths[0]?.points[0] ?? start, ...stops, destination].filter(
        place => place !== null
      ),
    [paths, start, stops, destination]
  );
  const camera = useMemo(() => {
    const points = [...paths.flatMap(path => path.points), ...pins];
    return points.length > 0 ? { bounds: computeBounds(points) } : null;
  }, [paths, pins]);

  const zoom = camera ? fitBounds(camera.bounds, padding, frame).zoom : 0;
  const placements = useMemo(
    () => placeRouteLabels(paths, pins, zoom),
    [paths, pins, zoom]
  );
  const labels = useMemo(
    () =>
      routes.flatMap((route, index) => {
        const placement = placements[index];
        if (!placement) return [];
        return {
          ...placement,
          id: route.id,
          text: formatDuration(route.durationS),
          isSelected: route === selectedRoute,
        };
      }),
    [routes, placements, selectedRoute, formatDuration]
  );
  const alternatives = useMemo(
    () => routes.filter(route => route !== selectedRoute),
    [routes, selectedRoute]
  );
  const reportsOnRoute = useMemo(() => {
    const ids = new Set(selectedRoute?.reports.map(({ id }) => id));
    return visibleReports.filter(({ id }) => ids.has(id));
  }, [selectedRoute, visibleReports]);
  const selectRoute = (routeId: string) => dispatch(routeSelected(routeId));

  return (
    <LiveMap
      camera={camera}
      padding={padding}
      route={selectedRoute}
      alternatives={alternatives}
      labels={labels}
      reports={reportsOnRoute}
      origin={origin ?? (fix ? null : position)}
      stops={stops}
      destination={destination}
      puck={fix && { position: fix, variant: 'dot' }}
      onPressRoute={selectRoute}
      onPressLabel={selectRoute}
    />
  );
}
