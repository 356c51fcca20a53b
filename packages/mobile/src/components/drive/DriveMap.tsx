// The map of a drive, and the only part of the screen that every fix redraws.

import { useMemo } from 'react';
import { slicePath, type Path } from '../../guidance/geometry';
import type { CameraMode } from '../../hooks/drive/useCameraMode';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { useDriveMapContent } from '../../hooks/drive/useDriveMapContent';
import { useFollowingCamera } from '../../hooks/drive/useFollowingCamera';
import { useAppSelector } from '../../hooks/useStore';
import type { MapPadding } from '../../platform/map/types';
import type { BoundingBox } from '../../services/api.generated';
import { selectTripSummary } from '../../store/driving/guidanceSlice';
import { selectActivePath } from '../../store/driving/selectors';
import { sizes } from '../../theme';
import { driveCamera } from '../../theme/drive';
import { computeBounds, type MapCamera } from '../map/camera';
import { LiveMap } from '../map/LiveMap';

/** The overview refits the remaining route each time the car drives this far. */
const OVERVIEW_STEP_M = 500;

/** Extends southward, so that the route is above the controls at the bottom. */
function computeOverviewBounds(path: Path, startM: number): BoundingBox {
  const [west, south, east, north] = computeBounds(
    slicePath(path, startM, path.lengthM)
  );
  const margin = (north - south) * driveCamera.overviewBottomRatio;
  return [west, south - margin, east, north];
}

interface DriveMapProps {
  cameraMode: CameraMode;
  /** The edges that the banner and the sheet cover. */
  coveredEdges: MapPadding;
  onUserMove(): void;
}

export function DriveMap({
  cameraMode,
  coveredEdges,
  onUserMove,
}: DriveMapProps) {
  const { height, isCompact } = useDriveLayout();
  const content = useDriveMapContent();
  const followingView = useFollowingCamera({ height, coveredEdges, isCompact });
  const summary = useAppSelector(selectTripSummary);
  const path = useAppSelector(selectActivePath);

  const overviewStartM = content.drivenM - (content.drivenM % OVERVIEW_STEP_M);
  const bounds = useMemo(
    () => path && computeOverviewBounds(path, overviewStartM),
    [path, overviewStartM]
  );

  let camera: MapCamera | null = bounds && { bounds };
  let padding = coveredEdges;
  if (summary) {
    camera = { center: summary.destination, zoom: driveCamera.arrivalZoom };
  } else if (cameraMode === 'free') {
    camera = null;
  } else if (cameraMode === 'following' && followingView.camera) {
    camera = followingView.camera;
    padding = followingView.padding;
  } else {
    padding = {
      ...coveredEdges,
      right: coveredEdges.right + sizes.driveTouchTarget,
    };
  }

  return (
    <LiveMap
      {...content}
      camera={camera}
      padding={padding}
      destination={content.destination ?? summary?.destination}
      showsTraffic
      onUserMove={onUserMove}
    />
  );
}
