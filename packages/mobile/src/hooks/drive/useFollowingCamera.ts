// The heading-up camera that follows the car, on the phone and on the car display.

import type { CenteredCamera } from '../../components/map/camera';
import { clampValue } from '../../guidance/geometry';
import type { MapPadding } from '../../platform/map/types';
import { selectGuidance } from '../../store/driving/guidanceSlice';
import {
  selectCarPose,
  selectManeuverDistanceM,
} from '../../store/driving/selectors';
import type { RootState } from '../../store/types';
import { driveCamera } from '../../theme/drive';
import { useAppSelector } from '../useStore';

/** The camera zooms in on a maneuver that is fewer seconds away than this. */
const ZOOM_IN_LEAD_S = 12;

function selectFollowingZoom(state: RootState): number {
  const { slowZoom, fastZoom, fastSpeedMps } = driveCamera;
  const speedMps = Math.min(
    selectGuidance(state).tracking.speedMps,
    selectManeuverDistanceM(state) / ZOOM_IN_LEAD_S
  );
  return (
    slowZoom + (fastZoom - slowZoom) * clampValue(speedMps / fastSpeedMps, 0, 1)
  );
}

interface MapFrame {
  height: number;
  coveredEdges: MapPadding;
  isCompact: boolean;
}

/** `camera` is null while the car has no position. */
export function useFollowingCamera({
  height,
  coveredEdges,
  isCompact,
}: MapFrame): { camera: CenteredCamera | null; padding: MapPadding } {
  const pose = useAppSelector(selectCarPose);
  const zoom = useAppSelector(selectFollowingZoom);
  // The camera centers on the area inside the padding.
  const uncoveredHeight = height - coveredEdges.top - coveredEdges.bottom;
  const extraTopPadding =
    uncoveredHeight * (2 * driveCamera.carPositionRatio - 1);
  return {
    camera: pose && {
      center: pose.position,
      zoom: zoom + (isCompact ? driveCamera.compactZoomOffset : 0),
      headingDeg: pose.headingDeg,
      pitchDeg: driveCamera.pitchDeg,
      isFollowing: true,
    },
    padding: { ...coveredEdges, top: coveredEdges.top + extraTopPadding },
  };
}
