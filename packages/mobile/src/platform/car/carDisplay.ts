// CarPlay and Android Auto through react-native-auto-play.

import { HybridAutoPlay } from '@iternio/react-native-auto-play';
import type { ComponentType } from 'react';
import { CarSession } from './CarSession';
import type { CarDisplayAdapter, CarMapProps } from './types';

export function createCarDisplay(
  CarMap: ComponentType<CarMapProps>
): CarDisplayAdapter {
  let session: CarSession | null = null;

  return {
    watchEvents(onEvent) {
      const subscriptions = [
        // This also fires when a car is already connected.
        HybridAutoPlay.addListener('didConnect', async () => {
          const newSession = new CarSession(CarMap, onEvent);
          session = newSession;
          await newSession.openMap();
          if (session === newSession) onEvent({ type: 'connected' });
        }),
        HybridAutoPlay.addListener('didDisconnect', () => {
          session = null;
          onEvent({ type: 'disconnected' });
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    showContent: content => session?.showContent(content),
    showAlert: alert => session?.showAlert(alert),
  };
}
