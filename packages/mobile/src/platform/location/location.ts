// The GPS position and its permission. Guidance cannot follow an approximate
// position, so permission for one counts as denied.

import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import { SECOND_MS } from '../../helpers/units';
import type {
  Fix,
  LocationAdapter,
  PermissionStatus,
  Unsubscribe,
} from '../types';
import { convertPosition } from './convertPosition';
import { openLocationSettings, watchLocationEnabled } from './locationSetting';

/** The defaults are low accuracy, and one fix per 100 m or 10 s. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  maximumAge: 0,
};

const MAX_POSITION_AGE_MS = 10 * SECOND_MS;

/** Android can stamp GPS time, and the app compares fixes with the device's clock. */
const applyDeviceTime = (position: GeolocationResponse): GeolocationResponse =>
  Platform.OS === 'android' ? { ...position, timestamp: Date.now() } : position;

/** iOS starts with a cached position, and marks an invalid one by a negative accuracy. */
const isUsable = ({ coords, timestamp }: GeolocationResponse): boolean =>
  coords.accuracy >= 0 && Date.now() - timestamp <= MAX_POSITION_AGE_MS;

/** Android 12 ignores a request for fine location that omits coarse location. */
const listPermissions = (): [required: Permission, ...Permission[]] =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

const hasPreciseLocation = async (): Promise<boolean> =>
  Platform.OS !== 'ios' || (await checkLocationAccuracy()) === 'full';

function watchNativePosition(onFix: (fix: Fix) => void): Unsubscribe {
  // The latest fix with a speed, or else the first fix.
  let referenceFix: Fix | null = null;
  const watchId = Geolocation.watchPosition(
    nativePosition => {
      const position = applyDeviceTime(nativePosition);
      if (!isUsable(position)) return;
      const fix = convertPosition(position, referenceFix);
      if (!referenceFix || fix.speedMps !== null) referenceFix = fix;
      onFix(fix);
    },
    // The watch continues after an error, and guidance detects the lack of fixes.
    () => {},
    WATCH_OPTIONS
  );
  return () => Geolocation.clearWatch(watchId);
}

export function createLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    // Without Play Services, the library keeps Android's own provider.
    locationProvider: 'playServices',
  });
  let hasRequested = false;

  async function getPermission(): Promise<PermissionStatus> {
    const [requiredPermission] = listPermissions();
    const result = await check(requiredPermission);
    // Android reports DENIED both before the first request and after a refusal.
    if (result === RESULTS.DENIED && !hasRequested) return 'undetermined';
    const isGranted =
      result === RESULTS.GRANTED && (await hasPreciseLocation());
    return isGranted ? 'granted' : 'denied';
  }

  return {
    getPermission,

    async requestPermission() {
      await requestMultiple(listPermissions());
      hasRequested = true;
      return getPermission();
    },

    watchEnabled: watchLocationEnabled,
    openSettings: openLocationSettings,

    // Without Play Services, a watch that starts while location is off never delivers.
    watchPosition(onFix) {
      let stopWatchingPosition: Unsubscribe | null = null;
      const stopWatchingSetting = watchLocationEnabled(isEnabled => {
        stopWatchingPosition?.();
        stopWatchingPosition = isEnabled ? watchNativePosition(onFix) : null;
      });
      return () => {
        stopWatchingSetting();
        stopWatchingPosition?.();
      };
    },
  };
}
