// The overlays of mapped hazards, the trip's places and labels.

import { useMemo } from 'react';
import {
  buildHazardOverlay,
  buildLabelOverlay,
  buildPlaceOverlay,
  type MapLabel,
} from '../../components/map/overlays/markerOverlays';
import { useTheme } from '../../context/ThemeContext';
import type { LatLng, MappedHazard } from '../../services/api.generated';
import { usePressableOverlay } from './usePressableOverlay';

export interface MarkerProps {
  hazards?: MappedHazard[];
  origin?: LatLng | null;
  stops?: LatLng[];
  destination?: LatLng | null;
  labels?: MapLabel[];
  onPressLabel?(labelId: string): void;
}

export function useMarkerOverlays({
  hazards,
  origin = null,
  stops,
  destination = null,
  labels,
  onPressLabel,
}: MarkerProps) {
  const theme = useTheme();
  const labelOverlay = useMemo(
    () => buildLabelOverlay(labels ?? [], theme),
    [labels, theme]
  );
  return {
    hazards: useMemo(() => buildHazardOverlay(hazards ?? []), [hazards]),
    places: useMemo(
      () => buildPlaceOverlay(origin, stops ?? [], destination),
      [origin, stops, destination]
    ),
    labels: usePressableOverlay(labelOverlay, ({ id }) => onPressLabel?.(id)),
  };
}
