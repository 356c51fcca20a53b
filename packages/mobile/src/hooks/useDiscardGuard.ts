// Prevents the removal of a screen with unsaved changes until `DiscardDialog`
// confirms it.

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { isDriveRedirect } from './map/useDriveRedirect';

export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const [isFinished, setIsFinished] = useState(false);

  // A dialog would cover guidance, so the form stays open beneath Drive instead.
  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    setBlockedAction(isDriveRedirect(data.action) ? null : data.action)
  );
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return {
    needsConfirmation: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Closes the screen without confirmation, as after a save. */
    closeScreen: () => setIsFinished(true),
  };
}

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;
