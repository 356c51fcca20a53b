// The phone's voices for one language.

import { useEffect, useState } from 'react';
import { isSameLanguage } from '../../config/voices';
import { useAdapters } from '../../context/AdaptersContext';
import type { InstalledVoice } from '../../platform/types';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useAppSelector } from '../useStore';

/** Null while the voices load. */
export function useInstalledVoices(language: string): InstalledVoice[] | null {
  const { speech } = useAdapters();
  const isForeground = useAppSelector(selectIsForeground);
  const [voices, setVoices] = useState<InstalledVoice[] | null>(null);
  // The user installs voices in the system's settings, outside the app.
  useEffect(() => {
    if (isForeground) speech.listVoices().then(setVoices, () => setVoices([]));
  }, [speech, isForeground]);
  return (
    voices && voices.filter(voice => isSameLanguage(voice.language, language))
  );
}
