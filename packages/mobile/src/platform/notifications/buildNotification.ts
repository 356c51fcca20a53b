// Builds a Notifee notification, and the Android channel that it is posted to.

import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { palette } from '../../theme';
import type { NotificationText } from '../types';

// Turns and alerts are spoken, so only reminders have a sound.
const CHANNELS: Record<
  'guidance' | 'alerts' | 'reminders',
  Pick<AndroidChannel, 'importance' | 'sound' | 'vibration'>
> = {
  guidance: { importance: AndroidImportance.DEFAULT, vibration: false },
  alerts: { importance: AndroidImportance.HIGH },
  reminders: { importance: AndroidImportance.HIGH, sound: 'default' },
};

/** On Android, Notifee parses the title and the body as HTML. */
const escapeText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

export async function buildNotification(
  id: string,
  { title, body }: NotificationText,
  channelId: keyof typeof CHANNELS
): Promise<Notification> {
  const channel = CHANNELS[channelId];
  // For an existing channel, this only updates the name to the current language.
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`phone.channels.${channelId}`),
    ...channel,
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: palette.blue,
      pressAction: { id: 'default' },
    },
    ios: channel.sound ? { sound: channel.sound } : {},
  };
}
