// The audio app link, and the system permission that it depends on.

import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useAsyncAction } from '../useAsyncAction';
import { useAppSelector } from '../useStore';
import { usePreferences } from './usePreferences';

export function useAudioAppLink() {
  const { mediaControl, system } = useAdapters();
  const isForeground = useAppSelector(selectIsForeground);
  const [{ isAudioAppLinked }, changePreferences] = usePreferences();
  const [hasAccess, setHasAccess] = useState(true);

  // Access can be granted or revoked in the system's settings, outside the app.
  useEffect(() => {
    if (isForeground)
      mediaControl.hasAccess().then(setHasAccess, () => setHasAccess(false));
  }, [mediaControl, isForeground]);

  const linking = useAsyncAction(async () => {
    if (!hasAccess) setHasAccess(await mediaControl.requestAccess());
    changePreferences({ isAudioAppLinked: true });
  });

  return {
    isLinked: isAudioAppLinked,
    lacksAccess: isAudioAppLinked && !hasAccess,
    error: linking.error,
    linkApp: linking.run,
    unlinkApp: () => changePreferences({ isAudioAppLinked: false }),
    /** iOS prompts only once; on Android each request opens the access list. */
    openAccessSettings: () =>
      mediaControl.scope === 'musicApp' ? system.openSettings() : linking.run(),
  };
}
