// The map with traffic, routes, alerts, markers and the puck. It fills its
// parent and uses no navigation, so the car display can show it too.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { markerImages } from '../../assets/markers/markerImages.generated';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { useCameraMove } from '../../hooks/map/useCameraMove';
import { useGridViewport } from '../../hooks/map/useGridViewport';
import {
  useMarkerOverlays,
  type MarkerProps,
} from '../../hooks/map/useMarkerOverlays';
import { usePuckMarker, type Puck } from '../../hooks/map/usePuckMarker';
import {
  useReportOverlay,
  type ReportPinProps,
} from '../../hooks/map/useReportOverlay';
import {
  useRouteOverlays,
  type RouteLineProps,
} from '../../hooks/map/useRouteOverlays';
import { useTrafficOverlay } from '../../hooks/map/useTrafficOverlay';
import type { MapPadding } from '../../platform/map/types';
import type { BoundingBox, LatLng } from '../../services/api.generated';
import { spacing } from '../../theme';
import { mapColors } from '../../theme/map';
import type { MapCamera, MapSize } from './camera';

/** Below this zoom, a map with labels omits the pins that they would cover. */
const MIN_ZOOM_FOR_PINS_AND_LABELS = 13;

export interface RoadMapProps
  extends RouteLineProps, MarkerProps, ReportPinProps {
  /** Compared by value. Null leaves the map where it is. */
  camera: MapCamera | null;
  /** The edges that sheets, cards and banners cover. */
  padding?: Partial<MapPadding>;
  showsTraffic?: boolean;
  puck?: Puck | null;
  onUserMove?(): void;
  onLongPress?(position: LatLng): void;
  /** Receives an area that contains the viewport, whenever that area changes. */
  onAreaChange?(bounds: BoundingBox): void;
}

export function RoadMap(props: RoadMapProps) {
  const { camera, route, onUserMove } = props;
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { colorScheme } = useTheme();
  const [size, setSize] = useState<MapSize | null>(null);
  const padding = { top: 0, right: 0, bottom: 0, left: 0, ...props.padding };
  const { cameraMove, moveCamera } = useCameraMove(camera, padding, size);
  const { viewport, handleViewportChange } = useGridViewport(
    props.onAreaChange
  );

  const puck = usePuckMarker(props.puck ?? null, camera);
  const traffic = useTrafficOverlay({
    viewport: props.showsTraffic ? viewport : null,
    showsFreeFlow: !route,
  });
  const routeLines = useRouteOverlays(props);
  const { hazards, places, labels } = useMarkerOverlays(props);
  const zoom = viewport?.zoom ?? 0;
  const showsReports = !props.labels || zoom >= MIN_ZOOM_FOR_PINS_AND_LABELS;
  const reports = useReportOverlay(
    showsReports ? props : {},
    zoom,
    (center, clusterZoom) => {
      onUserMove?.();
      moveCamera(center, clusterZoom);
    }
  );
  const overlays = useMemo(
    () => [traffic, ...routeLines, hazards, reports, places, labels],
    [traffic, routeLines, hazards, reports, places, labels]
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View
      testID="map-container"
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: mapColors[colorScheme].land },
      ]}
    >
      {cameraMove && (
        <MapView
          colorScheme={colorScheme}
          accessibilityLabel={t('map.label')}
          camera={cameraMove}
          overlays={overlays}
          puck={puck}
          images={markerImages}
          attributionInset={{
            bottom: padding.bottom + spacing.xs,
            left: padding.left + spacing.lg,
          }}
          onViewportChange={handleViewportChange}
          onUserMove={onUserMove}
          onLongPress={props.onLongPress}
        />
      )}
    </View>
  );
}
