// The car display's map. It always follows the car, with or without a route.

import { useDriveMapContent } from '../../hooks/drive/useDriveMapContent';
import { useFollowingCamera } from '../../hooks/drive/useFollowingCamera';
import { useEnabledHazards } from '../../hooks/map/useEnabledHazards';
import { useAppSelector } from '../../hooks/useStore';
import type { CarMapProps } from '../../platform/car/types';
import { selectVisibleReports } from '../../store/alerts/selectors';
import { selectRoadPath } from '../../store/driving/selectors';
import { CAR_IDLE_ZOOM } from '../../theme/car';
import { RoadMap } from '../map/RoadMap';

export function CarRoadMap({
  height,
  insets,
}: Pick<CarMapProps, 'height' | 'insets'>) {
  const content = useDriveMapContent();
  const { camera, padding } = useFollowingCamera({
    height,
    coveredEdges: insets,
    isCompact: true,
  });
  const reports = useAppSelector(selectVisibleReports);
  const hazards = useEnabledHazards(
    useAppSelector(state => selectRoadPath(state)?.hazards)
  );
  const idleCamera = camera && { ...camera, zoom: CAR_IDLE_ZOOM };

  return (
    <RoadMap
      {...content}
      camera={content.route ? camera : idleCamera}
      padding={padding}
      reports={reports}
      hazards={hazards}
      showsTraffic
    />
  );
}
