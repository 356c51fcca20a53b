// The map of a drive, and the only part of the screen that every fix redraws.

import { useMemo } from 'react';
import { isArrivalStep } from '../../guidance/course';
import { clampValue, slicePath, type Path } from '../../guidance/geometry';
import { getCompletionM } from '../../guidance/maneuvers';
import type { CameraMode } from '../../hooks/drive/useCameraMode';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { useAppSelector } from '../../hooks/useStore';
import type { MapPadding } from '../../platform/map/types';
import type { BoundingBox } from '../../services/api.generated';
import {
  selectActiveRoute,
  selectDriveItinerary,
} from '../../store/driving/driveSlice';
import {
  selectGuidance,
  selectTripSummary,
} from '../../store/driving/guidanceSlice';
import {
  selectActivePath,
  selectCarPose,
  selectManeuverDistanceM,
  selectNextManeuver,
  selectRouteOffsetM,
} from '../../store/driving/selectors';
import type { RootState } from '../../store/types';
import { sizes } from '../../theme';
import { driveCamera } from '../../theme/drive';
import { computeBounds, type MapCamera } from '../map/camera';
import { LiveMap } from '../map/LiveMap';

/** The overview closes in on the remaining route in steps of this length. */
const OVERVIEW_STEP_M = 500;
/** The camera zooms in on a maneuver that is fewer seconds away than this. */
const ZOOM_IN_LEAD_S = 12;

export function selectFollowingZoom(state: RootState): number {
  const { slowZoom, fastZoom, fastSpeedMps } = driveCamera;
  const speedMps = Math.min(
    selectGuidance(state).tracking.speedMps,
    selectManeuverDistanceM(state) / ZOOM_IN_LEAD_S
  );
  return (
    slowZoom + (fastZoom - slowZoom) * clampValue(speedMps / fastSpeedMps, 0, 1)
  );
}

/** Extends southward, so that the route clears the controls at the bottom. */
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
  covered: MapPadding;
  onUserMove(): void;
}

export function DriveMap({ cameraMode, covered, onUserMove }: DriveMapProps) {
  const { height, isCompact } = useDriveLayout();
  const route = useAppSelector(selectActiveRoute);
  const itinerary = useAppSelector(selectDriveItinerary);
  const summary = useAppSelector(selectTripSummary);
  const path = useAppSelector(selectActivePath);
  const offsetM = useAppSelector(selectRouteOffsetM);
  const pose = useAppSelector(selectCarPose);
  const maneuver = useAppSelector(selectNextManeuver);
  const zoom =
    useAppSelector(selectFollowingZoom) +
    (isCompact ? driveCamera.compactZoomOffset : 0);

  const overviewStartM = offsetM - (offsetM % OVERVIEW_STEP_M);
  const bounds = useMemo(
    () => path && computeOverviewBounds(path, overviewStartM),
    [path, overviewStartM]
  );

  let camera: MapCamera | null = bounds && { bounds };
  let padding = covered;
  if (summary) {
    camera = { center: summary.destination, zoom: driveCamera.arrivalZoom };
  } else if (cameraMode === 'free') {
    camera = null;
  } else if (cameraMode === 'following' && pose) {
    const { position: center, headingDeg } = pose;
    camera = {
      center,
      zoom,
      headingDeg,
      pitchDeg: driveCamera.pitchDeg,
      isFollowing: true,
    };
    // The camera centers on the middle of what the padding leaves.
    const uncoveredHeight = height - covered.top - covered.bottom;
    const shift = uncoveredHeight * (2 * driveCamera.carPositionRatio - 1);
    padding = { ...covered, top: covered.top + shift };
  } else {
    padding = { ...covered, right: covered.right + sizes.driveTouchTarget };
  }

  return (
    <LiveMap
      camera={camera}
      padding={padding}
      route={route}
      drivenM={offsetM}
      turnOffsetM={
        maneuver && !isArrivalStep(maneuver) ? getCompletionM(maneuver) : null
      }
      destination={itinerary?.destination ?? summary?.destination}
      stops={itinerary?.stops}
      puck={pose && { ...pose, variant: 'arrow' }}
      showsTraffic
      onUserMove={onUserMove}
    />
  );
}
