// Counts seconds down from mount, and calls `onElapsed` once at zero.

import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '../../helpers/units';

/** Returns the remaining seconds. */
export function useCountdown(durationS: number, onElapsed: () => void): number {
  const [elapsedS, setElapsedS] = useState(0);
  const notifyElapsed = useEffectEvent(onElapsed);
  useEffect(() => {
    const interval = setInterval(
      () => setElapsedS(seconds => seconds + 1),
      SECOND_MS
    );
    const timeout = setTimeout(() => notifyElapsed(), durationS * SECOND_MS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [durationS]);
  return Math.max(0, durationS - elapsedS);
}
