// The traffic of the viewport, refreshed periodically.

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { buildTrafficOverlay } from '../../components/map/overlays/trafficOverlay';
import { useTheme } from '../../context/ThemeContext';
import { SECOND_MS } from '../../helpers/units';
import type { MapOverlay, MapViewport } from '../../platform/map/types';
import {
  useGetRegionQuery,
  useGetTrafficQuery,
} from '../../services/api.generated';
import { mapColors } from '../../theme/map';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const MIN_TRAFFIC_ZOOM = 10;

interface TrafficOptions {
  /** Null draws no traffic and sends no request. */
  viewport: MapViewport | null;
  /** False omits `free` segments, so that a route line is easier to see. */
  showsFreeFlow: boolean;
}

export function useTrafficOverlay({
  viewport,
  showsFreeFlow,
}: TrafficOptions): MapOverlay {
  const casingColor = mapColors[useTheme().colorScheme].trafficCasing;
  const isShown = viewport !== null && viewport.zoom >= MIN_TRAFFIC_ZOOM;
  const { data: region } = useGetRegionQuery(isShown ? undefined : skipToken);
  // `data` holds the previous area while the next one loads.
  const { data } = useGetTrafficQuery(
    isShown ? { bbox: viewport.bounds.join(',') } : skipToken,
    { pollingInterval: REFRESH_INTERVAL_MS }
  );
  const segments = isShown ? data?.segments : undefined;
  const drivingSide = region?.drivingSide ?? 'right';

  return useMemo(() => {
    const shownSegments = (segments ?? []).filter(
      ({ level }) => showsFreeFlow || level !== 'free'
    );
    return buildTrafficOverlay(shownSegments, drivingSide, casingColor);
  }, [segments, showsFreeFlow, drivingSide, casingColor]);
}
