// What the linked audio app is playing; null when it is idle or not linked.

import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { NowPlaying } from '../../platform/types';
import { useAppSelector } from '../useStore';

export function useNowPlaying(): NowPlaying | null {
  const { mediaControl } = useAdapters();
  const isLinked = useAppSelector(state => state.preferences.isAudioAppLinked);
  const [nowPlaying, setNowPlaying] = useState<NowPlaying | null>(null);
  useEffect(
    () => (isLinked ? mediaControl.watchNowPlaying(setNowPlaying) : undefined),
    [isLinked, mediaControl]
  );
  return isLinked ? nowPlaying : null;
}
