// Android's location foreground service. It keeps fixes and JavaScript timers
// running in the background, and its notification shows the next turn.

import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
} from '@notifee/react-native';
import type { NotificationText } from '../types';
import { buildNotification } from './buildNotification';

const NOTIFICATION_ID = 'drive';

export interface ForegroundService {
  /** The first call starts the service. */
  show(nextTurn: NotificationText): Promise<void>;
  stop(): Promise<void>;
}

async function displayNextTurn(nextTurn: NotificationText): Promise<void> {
  const notification = await buildNotification(
    NOTIFICATION_ID,
    nextTurn,
    'guidance'
  );
  await notifee.displayNotification({
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      colorized: true,
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
    },
  });
}

export function createForegroundService(): ForegroundService {
  let finishTask: (() => void) | undefined;
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
      })
  );

  // Operations run in order: an update that overtook `stop` would restart the service.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    show: nextTurn => enqueueOperation(() => displayNextTurn(nextTurn)),
    stop: () =>
      enqueueOperation(async () => {
        finishTask?.();
        await notifee.stopForegroundService();
      }),
  };
}
