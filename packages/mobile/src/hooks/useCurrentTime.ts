// The current time in milliseconds, updated every `intervalMs`.

import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';

export function useCurrentTime(intervalMs = 15_000): number {
  const { clock } = useAdapters();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timeMs;
}
