// Assembles the phone's adapters. Call it once, outside any component: it
// registers background tasks that must exist when no screen does.

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { createClips } from './audio/clips';
import { mediaControl } from './audio/mediaControl';
import { createSpeech } from './audio/speech';
import { createBackgroundDrive } from './backgroundDrive';
import { createCarDisplay } from './car/carDisplay';
import type { CarMapProps } from './car/types';
import { AndroidDatePicker } from './datePicker/AndroidDatePicker';
import { IosDatePicker } from './datePicker/IosDatePicker';
import { createLocation } from './location/location';
import { createMapboxMapView } from './map/createMapboxMapView';
import { createLocalPushGateway } from './notifications/localPushGateway';
import { createNotifications } from './notifications/notifications';
import { secureStorage } from './secureStorage';
import { createSystem } from './system/system';
import type { DeviceAdapters } from './types';

interface NativeAdapterOptions {
  apiUrl: string;
  mapboxAccessToken: string | undefined;
  /** The root of the car display's own component tree. */
  CarMap: ComponentType<CarMapProps>;
}

export function createNativeAdapters({
  apiUrl,
  mapboxAccessToken,
  CarMap,
}: NativeAdapterOptions): DeviceAdapters {
  const notifications = createNotifications();
  return {
    MapView: createMapboxMapView(mapboxAccessToken),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    clock: { getTimeMs: () => Date.now() },
    location: createLocation(),
    speech: createSpeech(),
    clips: createClips(),
    storage: createAsyncStorage('clearway'),
    secureStorage,
    notifications,
    pushGateway: createLocalPushGateway(notifications),
    backgroundDrive: createBackgroundDrive(),
    mediaControl,
    carDisplay: createCarDisplay(CarMap),
    system: createSystem(apiUrl),
  };
}
