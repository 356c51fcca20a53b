// Adds a press handler to an overlay. The result changes only with the overlay,
// so a handler that is new on each render does not redraw the map.

import { useEffect, useMemo, useRef } from 'react';
import type { MapOverlay } from '../../platform/map/types';

export function usePressableOverlay<Properties = { id: string }>(
  overlay: MapOverlay,
  onPress: (properties: Properties) => void
): MapOverlay {
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  return useMemo(
    () => ({
      ...overlay,
      onPress: ({ properties }) => onPressRef.current(properties as Properties),
    }),
    [overlay]
  );
}
