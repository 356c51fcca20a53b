// The formatted arrival time. A fix re-renders the caller only when it changes.

import { MINUTE_MS } from '../../helpers/units';
import { selectEtaMs } from '../../store/driving/selectors';
import { useFormatter } from '../useFormatter';
import { useAppSelector } from '../useStore';

export function useEtaText(): string {
  const { formatTime } = useFormatter();
  const etaMinute = useAppSelector(state =>
    Math.round((selectEtaMs(state) ?? 0) / MINUTE_MS)
  );
  return formatTime(etaMinute * MINUTE_MS);
}
