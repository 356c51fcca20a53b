// Point markers: the trip's places, mapped hazards and labels with text.

import type { Theme } from '../../../context/ThemeContext';
import type { MapOverlay } from '../../../platform/map/types';
import type { LatLng, MappedHazard } from '../../../services/api.generated';
import { palette } from '../../../theme';
import {
  mapLabelColors,
  mapLabelWidths,
  mapSizes,
  mapTextSizes,
} from '../../../theme/map';
import { createCollection, createPoint, MARKER_SCALE } from './features';

const MIN_HAZARD_ZOOM = 14;

export interface MapLabel {
  id: string;
  position: LatLng;
  text: string;
  isSelected?: boolean;
  /** Draws the label below `position` instead of above it. */
  isBelow?: boolean;
}

export function buildHazardOverlay(hazards: MappedHazard[]): MapOverlay {
  const features = hazards.map(hazard =>
    createPoint(hazard, { id: hazard.id, image: `hazard_${hazard.kind}` })
  );
  return {
    id: 'hazards',
    data: createCollection(features),
    layers: [
      {
        id: 'hazards',
        type: 'symbol',
        minzoom: MIN_HAZARD_ZOOM,
        layout: { 'icon-image': ['get', 'image'], 'icon-size': MARKER_SCALE },
      },
    ],
  };
}

export function buildPlaceOverlay(
  origin: LatLng | null,
  stops: LatLng[],
  destination: LatLng | null
): MapOverlay {
  const features = stops.map((stop, index) =>
    createPoint(stop, { image: 'stop', anchor: 'center', text: `${index + 1}` })
  );
  if (origin) {
    features.push(
      createPoint(origin, { image: 'origin', anchor: 'center', text: '' })
    );
  }
  if (destination) {
    const properties = { image: 'destination', anchor: 'bottom', text: '' };
    features.push(createPoint(destination, properties));
  }
  return {
    id: 'places',
    data: createCollection(features),
    layers: [
      {
        id: 'places',
        type: 'symbol',
        layout: {
          'icon-image': ['get', 'image'],
          'icon-anchor': ['get', 'anchor'],
          'icon-size': MARKER_SCALE,
          'icon-allow-overlap': true,
          'text-field': ['get', 'text'],
          'text-size': mapTextSizes.label,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.white },
      },
    ],
  };
}

function chooseLabelWidth(text: string): number {
  const textWidth =
    text.length * mapSizes.labelCharacterWidth + mapSizes.labelPadding;
  return (
    mapLabelWidths.find(width => width >= textWidth) ??
    Math.max(...mapLabelWidths)
  );
}

/** Where labels collide, the selected one stays, then the earliest in `labels`. */
export function buildLabelOverlay(
  labels: MapLabel[],
  { colorScheme }: Theme
): MapOverlay {
  const features = labels.map((label, index) => {
    const { id, position, text, isSelected, isBelow = false } = label;
    const variant = isSelected ? 'selected' : colorScheme;
    return createPoint(position, {
      id,
      text,
      isBelow,
      image: `label_${variant}_${chooseLabelWidth(text)}`,
      color: mapLabelColors[variant].text,
      sortKey: isSelected ? -1 : index,
    });
  });
  const textOffset = mapSizes.labelTextOffset / mapTextSizes.label;
  return {
    id: 'labels',
    data: createCollection(features),
    layers: [
      {
        id: 'labels',
        type: 'symbol',
        layout: {
          'symbol-sort-key': ['get', 'sortKey'],
          'icon-image': ['get', 'image'],
          'icon-size': MARKER_SCALE,
          'icon-anchor': 'bottom',
          'icon-rotate': ['case', ['get', 'isBelow'], 180, 0],
          'icon-padding': 0,
          'text-field': ['get', 'text'],
          'text-size': mapTextSizes.label,
          'text-offset': [
            'case',
            ['get', 'isBelow'],
            ['literal', [0, -textOffset]],
            ['literal', [0, textOffset]],
          ],
        },
        paint: { 'text-color': ['get', 'color'] },
      },
    ],
  };
}
