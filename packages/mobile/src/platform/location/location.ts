// The GPS position and its permission. Guidance cannot follow an approximate
// position, so permission for one counts as denied.

import Geolocation from '@react-native-community/geolocation';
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
import type { Fix, LocationAdapter, PermissionStatus } from '../types';
import { convertPosition } from './convertPosition';

/** The defaults are low accuracy, and one fix per 100 m or 10 s. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: SECOND_MS,
  fastestInterval: SECOND_MS,
  maximumAge: 0,
};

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

    watchPosition(onFix) {
      let latestFix: Fix | null = null;
      const watchId = Geolocation.watchPosition(
        position => {
          // iOS marks invalid coordinates with a negative accuracy.
          if (position.coords.accuracy < 0) return;
          latestFix = convertPosition(position, latestFix);
          onFix(latestFix);
        },
        // The watch continues after an error, and guidance detects the lack of fixes.
        () => {},
        WATCH_OPTIONS
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
