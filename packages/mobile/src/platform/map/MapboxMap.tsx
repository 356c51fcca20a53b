// The phone's map: the overlays on the Mapbox Standard basemap.

import { Images, MapView, StyleImport, type MapState } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { LatLng } from '../../services/api.generated';
import { MapboxCamera } from './MapboxCamera';
import { MapboxOverlay } from './MapboxOverlay';
import { MapboxPuck } from './MapboxPuck';
import type { MapViewProps } from './types';

const STYLE_URL = 'mapbox://styles/mapbox/standard';
/** The attribution button lies to the right of the Mapbox logo. */
const LOGO_WIDTH = 88;

const toLatLng = ([lng = 0, lat = 0]: Position): LatLng => ({ lat, lng });

export function MapboxMap({
  colorScheme,
  accessibilityLabel,
  camera,
  overlays,
  puck,
  images,
  attributionInset: { bottom, left },
  onViewportChange,
  onUserMove,
  onLongPress,
}: MapViewProps) {
  const wasGestureActiveRef = useRef(false);

  function handleCameraChange({ properties, gestures }: MapState) {
    if (gestures.isGestureActive && !wasGestureActiveRef.current) {
      onUserMove?.();
    }
    wasGestureActiveRef.current = gestures.isGestureActive;
    const southWest = toLatLng(properties.bounds.sw);
    const northEast = toLatLng(properties.bounds.ne);
    onViewportChange({
      bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      zoom: properties.zoom,
    });
  }

  return (
    <MapView
      testID="map"
      accessibilityLabel={accessibilityLabel}
      styleURL={STYLE_URL}
      projection="mercator"
      scaleBarEnabled={false}
      // A SurfaceView does not fade or slide with its screen on Android.
      surfaceView={false}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
      onCameraChanged={handleCameraChange}
      onLongPress={({ geometry }) =>
        onLongPress?.(toLatLng(geometry.coordinates))
      }
      style={StyleSheet.absoluteFill}
    >
      <StyleImport
        id="basemap"
        existing
        config={{
          lightPreset: colorScheme === 'dark' ? 'night' : 'day',
          theme: 'faded',
          show3dObjects: false,
        }}
      />
      <MapboxCamera camera={camera} />
      <Images images={images} />
      {overlays.map(overlay => (
        <MapboxOverlay key={overlay.id} {...overlay} />
      ))}
      {puck && <MapboxPuck {...puck} />}
    </MapView>
  );
}
