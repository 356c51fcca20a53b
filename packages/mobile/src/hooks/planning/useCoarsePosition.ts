// The driver's position, updated only once it has changed by `MIN_CHANGE_M`.

import { measureDistanceM } from '../../guidance/geometry';
import type { LatLng } from '../../services/api.generated';
import { selectPosition } from '../../store/driving/locationSlice';
import { useAppSelector } from '../useStore';

const MIN_CHANGE_M = 100;

export function useCoarsePosition(): LatLng | null {
  return useAppSelector(selectPosition, (first, second) =>
    first && second
      ? measureDistanceM(first, second) < MIN_CHANGE_M
      : first === second
  );
}
