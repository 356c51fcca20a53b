// The alert pins at the current zoom, and what a tap on one does.

import { useMemo } from 'react';
import {
  buildReportOverlay,
  createReportIndex,
  type PinTarget,
} from '../../components/map/overlays/reportOverlay';
import type { MapOverlay } from '../../platform/map/types';
import type { LatLng, Report } from '../../services/api.generated';
import { usePressableOverlay } from './usePressableOverlay';

/** Past the zoom at which a cluster splits, so that its pins lie well apart. */
const EXTRA_CLUSTER_ZOOM = 0.5;

export interface ReportPinProps {
  reports?: Report[];
  selectedReportId?: string;
  onPressReport?(reportId: string): void;
}

export function useReportOverlay(
  { reports, selectedReportId, onPressReport }: ReportPinProps,
  zoom: number,
  onPressCluster: (center: LatLng, zoom: number) => void
): MapOverlay {
  const selectedReport = reports?.find(({ id }) => id === selectedReportId);
  const index = useMemo(
    () =>
      createReportIndex(
        (reports ?? []).filter(({ id }) => id !== selectedReportId)
      ),
    [reports, selectedReportId]
  );
  const overlay = useMemo(
    () => buildReportOverlay(index, zoom, selectedReport),
    [index, zoom, selectedReport]
  );
  return usePressableOverlay(overlay, (target: PinTarget) => {
    if ('id' in target) onPressReport?.(target.id);
    else onPressCluster(target, target.expansionZoom + EXTRA_CLUSTER_ZOOM);
  });
}
