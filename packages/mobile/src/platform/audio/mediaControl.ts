// Other audio apps, through the app's own TurboModule.

import { Platform } from 'react-native';
import NativeMediaControl from '../specs/NativeMediaControl';
import { watchForeground } from '../system/foreground';
import type { MediaControlAdapter } from '../types';

export const mediaControl: MediaControlAdapter = {
  scope: Platform.OS === 'ios' ? 'musicApp' : 'anyApp',
  hasAccess: () => NativeMediaControl.hasAccess(),
  requestAccess: () => NativeMediaControl.requestAccess(),
  sendCommand: command => NativeMediaControl.sendCommand(command),

  watchNowPlaying(onChange) {
    let isWatching = true;
    async function publishNowPlaying(): Promise<void> {
      const nowPlaying = await NativeMediaControl.getNowPlaying();
      if (isWatching) onChange(nowPlaying);
    }

    const subscription =
      NativeMediaControl.onNowPlayingChange(publishNowPlaying);
    // Access is granted outside the app, so observation restarts on each return.
    const stopWatchingForeground = watchForeground(isForeground => {
      if (isForeground) NativeMediaControl.startObserving();
      else NativeMediaControl.stopObserving();
      void publishNowPlaying();
    });
    return () => {
      isWatching = false;
      subscription.remove();
      stopWatchingForeground();
      NativeMediaControl.stopObserving();
    };
  },
};
