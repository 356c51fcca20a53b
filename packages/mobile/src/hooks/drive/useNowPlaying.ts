// What the linked audio app is playing; null when it is idle or not linked.

import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { NowPlaying } from '../../platform/types';

export function useNowPlaying(isLinked: boolean): NowPlaying | null {
  const { mediaControl } = useAdapters();
  const [nowPlaying, setNowPlaying] = useState<NowPlaying | null>(null);
  useEffect(
    () => (isLinked ? mediaControl.watchNowPlaying(setNowPlaying) : undefined),
    [isLinked, mediaControl]
  );
  return isLinked ? nowPlaying : null;
}
