// Replaces the phone's native code. Import it before any adapter. A library's own
// mock is used where it ships one; most others run their JavaScript on the mocked
// native modules below.

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { resetAutoPlay } from './autoPlayMock';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-file-access', () =>
  jest.requireActual('react-native-file-access/jest/mock')
);
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest')
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('./autoPlayMock')
);
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function createNativeModule<Name extends string>(...methodNames: Name[]) {
  const names = [...methodNames, 'addListener', 'removeListeners'];
  return Object.fromEntries(names.map(name => [name, jest.fn()])) as Record<
    Name,
    jest.Mock
  >;
}

export const nativeModules = {
  LocationSettingAndroid: createNativeModule('isEnabled', 'onEnabledChange'),
  MediaControl: createNativeModule(
    'hasAccess',
    'requestAccess',
    'getNowPlaying',
    'startObserving',
    'stopObserving',
    'sendCommand',
    'setDucking',
    'onNowPlayingChange'
  ),
  RNCGeolocation: createNativeModule(
    'setConfiguration',
    'startObserving',
    'stopObserving'
  ),
  RNDocumentPicker: createNativeModule('pick', 'writeDocuments'),
  RNKeychainManager: createNativeModule(
    'getGenericPasswordForOptions',
    'setGenericPasswordForOptions',
    'resetGenericPasswordForOptions'
  ),
  RNSound: createNativeModule('prepare', 'play', 'stop', 'release'),
  TextToSpeech: createNativeModule(
    'getInitStatus',
    'voices',
    'setDefaultLanguage',
    'setDefaultVoice',
    'setDefaultRate',
    'setDefaultPitch',
    'speak',
    'stop'
  ),
};
Object.assign(NativeModules, nativeModules, {
  // react-native-sound calls `getDirectories` while it loads.
  RNSound: { ...nativeModules.RNSound, getDirectories: () => ({}) },
});

export function setPlatform(platform: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

export function setLocationEnabled(isEnabled: boolean): void {
  nativeModules.LocationSettingAndroid.isEnabled.mockReturnValue(isEnabled);
  DeviceEventEmitter.emit('locationEnabledChange');
}

/** Delivers the position at `timeMs`, which is also its default `timestamp`. */
export function emitPosition(
  timeMs: number,
  { timestamp = timeMs, ...coords }: Record<string, number | null | undefined>
): void {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
  DeviceEventEmitter.emit('geolocationDidChange', {
    timestamp,
    coords: { latitude: 0, longitude: 0, accuracy: 5, ...coords },
  });
  clock.mockRestore();
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.values(nativeModules)
    .flatMap(nativeModule => Object.values(nativeModule))
    .forEach(method => method.mockReset());
  DeviceEventEmitter.removeAllListeners('locationEnabledChange');
  nativeModules.LocationSettingAndroid.onEnabledChange.mockImplementation(
    listener =>
      DeviceEventEmitter.addListener('locationEnabledChange', listener)
  );
  setLocationEnabled(true);
  resetAutoPlay();
  setPlatform('ios');
});
