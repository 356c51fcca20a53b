// The car display's map. It always follows the car, with or without a route.

import { useMemo } from 'react';
import { isArrivalStep } from '../../guidance/course';
import { getCompletionM } from '../../guidance/maneuvers';
import { useAppSelector } from '../../hooks/useStore';
import type { CarMapProps } from '../../platform/car/types';
import {
  selectIsAlertEnabled,
  selectVisibleReports,
} from '../../store/alerts/selectors';
import {
  selectActiveRoute,
  selectDriveItinerary,
} from '../../store/driving/driveSlice';
import {
  selectCarPose,
  selectNextManeuver,
  selectRoadPath,
  selectRouteOffsetM,
} from '../../store/driving/selectors';
import { CAR_IDLE_ZOOM } from '../../theme/car';
import { driveCamera } from '../../theme/drive';
import { selectFollowingZoom } from '../drive/DriveMap';
import { RoadMap } from '../map/RoadMap';

export function CarRoadMap({
  height,
  insets,
}: Pick<CarMapProps, 'height' | 'insets'>) {
  const route = useAppSelector(selectActiveRoute);
  const itinerary = useAppSelector(selectDriveItinerary);
  const offsetM = useAppSelector(selectRouteOffsetM);
  const pose = useAppSelector(selectCarPose);
  const maneuver = useAppSelector(selectNextManeuver);
  const followingZoom =
    useAppSelector(selectFollowingZoom) + driveCamera.compactZoomOffset;
  const reports = useAppSelector(selectVisibleReports);
  const allHazards = useAppSelector(state => selectRoadPath(state)?.hazards);
  const isAlertEnabled = useAppSelector(selectIsAlertEnabled);

  const hazards = useMemo(
    () => allHazards?.filter(({ kind }) => isAlertEnabled(kind)),
    [allHazards, isAlertEnabled]
  );

  // The camera centers on the middle of what the padding leaves.
  const { top, right, bottom, left } = insets;
  const shift =
    (height - top - bottom) * (2 * driveCamera.carPositionRatio - 1);
  return (
    <RoadMap
      camera={
        pose && {
          center: pose.position,
          zoom: route ? followingZoom : CAR_IDLE_ZOOM,
          headingDeg: pose.headingDeg,
          pitchDeg: driveCamera.pitchDeg,
          isFollowing: true,
        }
      }
      padding={{ top: top + shift, right, bottom, left }}
      route={route}
      drivenM={offsetM}
      turnOffsetM={
        maneuver && !isArrivalStep(maneuver) ? getCompletionM(maneuver) : null
      }
      destination={itinerary?.destination}
      stops={itinerary?.stops}
      reports={reports}
      hazards={hazards}
      puck={pose && { ...pose, variant: 'arrow' }}
      showsTraffic
    />
  );
}
