// Detects a long press, for which maplibre-gl has no event.

import type {
  Map as MapLibreMap,
  MapMouseEvent,
  MapTouchEvent,
} from 'maplibre-gl';
import type { LatLng } from '../../src/services/api.generated';

const LONG_PRESS_MS = 500;

export function watchLongPress(
  map: MapLibreMap,
  onLongPress: (position: LatLng) => void
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelTimer = () => clearTimeout(timer);
  const startTimer = ({ lngLat }: MapMouseEvent | MapTouchEvent) => {
    cancelTimer();
    const { lat, lng } = lngLat.wrap();
    timer = setTimeout(() => onLongPress({ lat, lng }), LONG_PRESS_MS);
  };
  map.on('mousedown', startTimer);
  map.on('touchstart', startTimer);
  map.on('mouseup', cancelTimer);
  map.on('touchend', cancelTimer);
  map.on('remove', cancelTimer);
  map.on('movestart', event => {
    if (event.originalEvent) cancelTimer();
  });
}
