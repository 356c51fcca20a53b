// The route options on the map, each labelled with its duration.

import { useMemo } from 'react';
import { decodePath } from '../../guidance/geometry';
import { placeRouteLabels } from '../../helpers/routeComparison';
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
import { computeBounds } from '../map/camera';
import { LiveMap } from '../map/LiveMap';

export function PreviewMap({ padding }: { padding: Partial<MapPadding> }) {
  const dispatch = useAppDispatch();
  const { formatDuration } = useFormatter();
  const { origin, stops, destination } = useAppSelector(selectItinerary);
  const routes = useAppSelector(selectRoutes);
  const selectedRoute = useAppSelector(selectSelectedRoute);
  const visibleReports = useAppSelector(selectVisibleReports);
  const fix = useAppSelector(selectFix);
  const position = useCoarsePosition();
  // Routes include their origin, and a moving car must not keep refitting them.
  const start = routes.length > 0 ? null : (origin ?? position);

  const camera = useMemo(() => {
    const points = [
      ...routes.flatMap(({ geometry }) => decodePath(geometry).points),
      ...[start, ...stops, destination].filter(place => place !== null),
    ];
    return points.length > 0 ? { bounds: computeBounds(points) } : null;
  }, [routes, start, stops, destination]);

  const placements = useMemo(() => placeRouteLabels(routes), [routes]);
  const labels = useMemo(
    () =>
      routes.map((route, index) => ({
        id: route.id,
        ...placements[index]!,
        text: formatDuration(route.durationS),
        isSelected: route === selectedRoute,
      })),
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
