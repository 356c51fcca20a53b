// The map view that each platform implements. It draws a basemap and the
// GeoJSON overlays that it is given, and knows nothing about their meaning.

import type { Feature, FeatureCollection } from 'geojson';
import type {
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { ImageSourcePropType } from 'react-native';
import type { BoundingBox, LatLng } from '../../services/api.generated';

/**
 * A style-spec layer. Lines lie under the basemap's labels and symbols above
 * them. Each implementation sets `text-font` to a font of its basemap.
 */
export type MapLayer =
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: MapLayer[];
  onPress?(feature: Feature): void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraMove {
  /** Lies in the middle of the area inside `padding`. */
  center: LatLng;
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
  padding: MapPadding;
  durationMs: number;
  easing: 'linear' | 'ease';
}

/** An image that lies flat on the map and moves linearly to each position. */
export interface AnimatedMarker {
  position: LatLng;
  /** A key of `MapViewProps.images`. */
  imageName: string;
  scale: number;
  /** Clockwise from north; null points to the top of the screen. */
  headingDeg: number | null;
  durationMs: number;
}

export interface MapViewport {
  bounds: BoundingBox;
  zoom: number;
}

export interface MapViewProps {
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  /** The camera moves whenever this is a new object. */
  camera: CameraMove;
  /** From bottom to top. The overlay and layer ids never change. */
  overlays: MapOverlay[];
  puck: AnimatedMarker | null;
  /** The images that layers name in `icon-image`. They never change. */
  images: Record<string, ImageSourcePropType>;
  /** Distances of the attribution from the map's edges. */
  attributionInset: { bottom: number; left: number };
  /** Called on every frame of a camera move. */
  onViewportChange(viewport: MapViewport): void;
  /** Called when a gesture starts to move the camera. */
  onUserMove?(): void;
  onLongPress?(position: LatLng): void;
}
