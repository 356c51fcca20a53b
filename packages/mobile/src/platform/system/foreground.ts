// Whether the app is visible, on the phone or on the car's display. React
// Native's AppState does not support the iOS scenes that CarPlay requires.

import {
  AutoPlayModules,
  HybridAutoPlay,
} from '@iternio/react-native-auto-play';
import type { Unsubscribe } from '../types';

export function watchForeground(
  onChange: (isForeground: boolean) => void,
  { includesCar = true } = {}
): Unsubscribe {
  const { App: phone, AutoPlayRoot: car } = AutoPlayModules;
  const visibleDisplays = new Set<AutoPlayModules>();
  let wasForeground: boolean | undefined;
  // Native callbacks are asynchronous, so one can arrive after unsubscribing.
  let isWatching = true;

  function setVisibility(display: AutoPlayModules, isVisible: boolean): void {
    if (isVisible) visibleDisplays.add(display);
    else visibleDisplays.delete(display);
    const isForeground =
      visibleDisplays.has(phone) || (includesCar && visibleDisplays.has(car));
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    if (isWatching) onChange(isForeground);
  }

  const watchDisplay = (display: AutoPlayModules): Unsubscribe =>
    HybridAutoPlay.addListenerRenderState(display, state =>
      setVisibility(display, state !== 'didDisappear')
    );

  const stopWatchingPhone = watchDisplay(phone);
  let stopWatchingCar = watchDisplay(car);
  const subscriptions = [
    // Android Auto drops the car's listeners at the end of each connection.
    HybridAutoPlay.addListener('didConnect', () => {
      stopWatchingCar();
      stopWatchingCar = watchDisplay(car);
    }),
    HybridAutoPlay.addListener('didDisconnect', () =>
      setVisibility(car, false)
    ),
  ];
  return () => {
    isWatching = false;
    stopWatchingPhone();
    stopWatchingCar();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
