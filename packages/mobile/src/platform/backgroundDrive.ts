// Keeps the screen awake during a drive, and guidance running in the background.
// On iOS the position watch does the latter, through the `location` background mode.

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createForegroundService } from './notifications/foregroundService';
import { watchForeground } from './system/foreground';
import type {
  BackgroundDriveAdapter,
  NotificationText,
  Unsubscribe,
} from './types';

export function createBackgroundDrive(): BackgroundDriveAdapter {
  const service = Platform.OS === 'android' ? createForegroundService() : null;
  let latestTurn: NotificationText;
  let isRunning = false;
  let stopWatchingForeground: Unsubscribe | undefined;

  function handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) return;
    isRunning = true;
    // Repeated on each return, because a recreated activity loses the flag.
    activateKeepAwake();
    void service?.show(latestTurn);
  }

  return {
    // A reminder or a car can launch the app without its activity, and Android can
    // throw if a location service starts then. The car library has its own service.
    async start(nextTurn) {
      latestTurn = nextTurn;
      stopWatchingForeground = watchForeground(handleForegroundChange, {
        includesCar: false,
      });
    },

    async update(nextTurn) {
      latestTurn = nextTurn;
      if (isRunning) await service?.show(nextTurn);
    },

    async stop() {
      stopWatchingForeground?.();
      if (!isRunning) return;
      isRunning = false;
      deactivateKeepAwake();
      await service?.stop();
    },
  };
}
