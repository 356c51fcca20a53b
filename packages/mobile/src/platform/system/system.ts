// Locale, connectivity, haptics, sharing and the system's settings.

import NetInfo from '@react-native-community/netinfo';
import { Linking, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { SystemAdapter } from '../types';
import { pickFiles, saveFile } from './files';
import { watchForeground } from './foreground';
import { getLocale } from './locale';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createSystem(apiUrl: string): SystemAdapter {
  NetInfo.configure({
    // The default is a HEAD request to Google; the API answers GET only.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
  });

  return {
    getLocale,

    // Both values are null until the first check ends.
    watchConnectivity: onChange =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        onChange(isConnected !== false && isInternetReachable !== false)
      ),

    watchForeground,
    openSettings: () => void Linking.openSettings(),
    playHaptic: kind => trigger(HAPTIC_TYPES[kind]),

    async shareText(message) {
      await Share.share({ message });
    },

    saveFile,
    pickFiles,
  };
}
