// Local notifications and scheduled reminders through Notifee.

import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type { NotificationAdapter } from '../types';
import { buildNotification } from './buildNotification';

/** Android drops an exact alarm unless the user allows "Alarms & reminders". */
async function chooseAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createNotifications(): NotificationAdapter {
  // Notifee requires a handler. A press only opens the app, which needs no code.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
        ? 'granted'
        : 'denied';
    },

    async show(id, text) {
      await notifee.displayNotification(
        await buildNotification(id, text, 'alerts')
      );
    },

    async schedule(id, text, timeMs) {
      await notifee.createTriggerNotification(
        await buildNotification(id, text, 'reminders'),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timeMs,
          alarmManager: { type: await chooseAlarmType() },
        }
      );
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
  };
}
