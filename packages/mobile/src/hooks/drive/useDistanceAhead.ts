// The formatted distance from the car to an offset of its course. A fix
// re-renders the caller only when the text changes.

import { selectRouteOffsetM } from '../../store/driving/selectors';
import { useFormatter } from '../useFormatter';
import { useAppSelector } from '../useStore';

export function useDistanceAhead(offsetM: number): string {
  const { formatDistance } = useFormatter();
  return useAppSelector(state =>
    formatDistance(Math.max(0, offsetM - selectRouteOffsetM(state)))
  );
}
