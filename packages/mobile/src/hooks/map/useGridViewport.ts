// The map's viewport, snapped to a grid and sampled a few times a second. A
// following camera never stops, so a debounce would never fire.

import { useCallback, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { snapViewport } from '../../components/map/viewportGrid';
import type { MapViewport } from '../../platform/map/types';
import type { BoundingBox } from '../../services/api.generated';

const SAMPLE_INTERVAL_MS = 250;

export function useGridViewport(onAreaChange?: (bounds: BoundingBox) => void) {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const latestRef = useRef<MapViewport>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const handleViewportChange = useCallback((changed: MapViewport) => {
    if (!latestRef.current) setViewport(snapViewport(changed));
    latestRef.current = changed;
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      const next = snapViewport(latestRef.current ?? changed);
      setViewport(current =>
        current?.zoom === next.zoom && shallowEqual(current.bounds, next.bounds)
          ? current
          : next
      );
    }, SAMPLE_INTERVAL_MS);
  }, []);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  useEffect(() => {
    if (viewport) onAreaChange?.(viewport.bounds);
  }, [viewport, onAreaChange]);

  return { viewport, handleViewportChange };
}
