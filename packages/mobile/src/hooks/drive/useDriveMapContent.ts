// What the phone's map and the car's map both draw of a drive.

import { isArrivalStep } from '../../guidance/course';
import { getCompletionM } from '../../guidance/maneuvers';
import {
  selectActiveRoute,
  selectDriveItinerary,
} from '../../store/driving/driveSlice';
import {
  selectCarPose,
  selectNextManeuver,
  selectRouteOffsetM,
} from '../../store/driving/selectors';
import { useAppSelector } from '../useStore';

/** Returns props of `RoadMap`. */
export function useDriveMapContent() {
  const route = useAppSelector(selectActiveRoute);
  const itinerary = useAppSelector(selectDriveItinerary);
  const drivenM = useAppSelector(selectRouteOffsetM);
  const pose = useAppSelector(selectCarPose);
  const maneuver = useAppSelector(selectNextManeuver);
  return {
    route,
    drivenM,
    turnOffsetM:
      maneuver && !isArrivalStep(maneuver) ? getCompletionM(maneuver) : null,
    destination: itinerary?.destination,
    stops: itinerary?.stops,
    puck: pose && { ...pose, variant: 'arrow' as const },
  };
}
