// The Map screen's map. It is the only part of that screen that a fix redraws.

import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../../../context/AdaptersContext';
import { useOpenRouteParams } from '../../../hooks/map/useOpenRouteParams';
import { useAppSelector } from '../../../hooks/useStore';
import type { MapPadding } from '../../../platform/map/types';
import { useGetRegionQuery } from '../../../services/api.generated';
import { selectManualPosition } from '../../../store/driving/locationSlice';
import {
  selectCarPose,
  selectRoadPath,
} from '../../../store/driving/selectors';
import { selectIsMoving } from '../../../store/planning/routeRequest';
import type { MapCamera } from '../camera';
import { LiveMap } from '../LiveMap';

const DRIVER_ZOOM = 14.6;
const REGION_ZOOM = 11.5;
const WORLD_CAMERA: MapCamera = { center: { lat: 0, lng: 0 }, zoom: 1 };

/** What the camera shows. `none` leaves it where the user moved it. */
export type CameraTarget = 'driver' | 'region' | 'none';

interface HomeMapProps {
  target: CameraTarget;
  padding: Partial<MapPadding>;
  onUserMove(): void;
}

export function HomeMap({ target, padding, onUserMove }: HomeMapProps) {
  const navigation = useNavigation();
  const { system } = useAdapters();
  const carPose = useAppSelector(selectCarPose);
  const hazards = useAppSelector(state => selectRoadPath(state)?.hazards);
  const manualPosition = useAppSelector(selectManualPosition);
  const position = carPose?.position ?? manualPosition;
  const isMoving = useAppSelector(selectIsMoving);
  const droppedPin = useOpenRouteParams('DroppedPin')?.position;
  const { data: region, isError: hasRegionError } = useGetRegionQuery();

  function chooseCamera(): MapCamera | null {
    if (target === 'none') return null;
    if (target === 'driver' && position) {
      return { center: position, zoom: DRIVER_ZOOM, isFollowing: true };
    }
    if (region) return { center: region.center, zoom: REGION_ZOOM };
    return hasRegionError ? WORLD_CAMERA : null;
  }

  return (
    <LiveMap
      showsTraffic
      camera={chooseCamera()}
      padding={padding}
      puck={carPose && { ...carPose, variant: isMoving ? 'arrow' : 'dot' }}
      hazards={hazards}
      origin={carPose ? null : manualPosition}
      destination={droppedPin}
      onUserMove={onUserMove}
      onLongPress={pressedPosition => {
        system.playHaptic('selection');
        onUserMove();
        navigation.navigate('DroppedPin', { position: pressedPosition });
      }}
    />
  );
}
