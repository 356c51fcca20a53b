// The formatted distance from the car to an offset of its course. A fix
// re-renders the caller only when the text changes.

import { selectRouteOffsetM } from '../../store/driving/selectors';
import { useFormatter } from '../useFormatter';
import { useAppSelector } from '../useStore';

/** Anything shorter would round to "in 0 m". */
const MIN_DISTANCE_M = 10;

export function useDistanceAhead(offsetM: number): string {
  const { formatDistance } = useFormatter();
  return useAppSelector(state =>
    formatDistance(
      Math.max(MIN_DISTANCE_M, offsetM - selectRouteOffsetM(state))
    )
  );
}
