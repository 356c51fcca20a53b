import {
  emitPosition,
  nativeModules,
  setLocationEnabled,
  setPlatform,
} from '../../../dev/testing/native/nativeMocks';
import { Linking } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';
import { createLocation } from '../location/location';
import type { Fix } from '../types';

const METER_DEG = 1 / 111_320;

/** The positions are one second apart. */
function collectFixes(...positions: Record<string, number>[]): Fix[] {
  const fixes: Fix[] = [];
  const stopWatching = createLocation().watchPosition(fix => fixes.push(fix));
  positions.forEach((coords, index) => emitPosition(index * 1000, coords));
  stopWatching();
  return fixes;
}

describe('positions', () => {
  test('are requested every second at high accuracy', () => {
    collectFixes();
    expect(nativeModules.RNCGeolocation.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 1000,
      })
    );
  });

  test('keep the receiver’s speed and heading', () => {
    const fixes = collectFixes(
      {},
      { longitude: 20 * METER_DEG, speed: 14, heading: 80 }
    );
    expect(fixes[1]).toMatchObject({ speedMps: 14, headingDeg: 80 });
  });

  test('have null for the negative values that iOS gives when unknown', () => {
    expect(collectFixes({ speed: -1, heading: -1 })).toMatchObject([
      { speedMps: null, headingDeg: null },
    ]);
  });

  test('get speed and heading from movement when Android gives zeros', () => {
    const fixes = collectFixes(
      {},
      { longitude: 20 * METER_DEG, speed: 0, heading: 0 }
    );
    expect(fixes[1]).toMatchObject({
      speedMps: expect.closeTo(20, 0),
      headingDeg: expect.closeTo(90),
    });
  });

  test('that drift within their accuracy leave a parked car at speed 0', () => {
    const fixes = collectFixes(
      {},
      { longitude: 4 * METER_DEG, speed: 0, heading: 0 }
    );
    expect(fixes[1]).toMatchObject({ speedMps: 0, headingDeg: null });
  });

  test('without a speed get speed 0 once they have stayed in place', () => {
    const wifiPosition = { speed: -1, heading: -1, accuracy: 35 };
    const fixes = collectFixes({ speed: 14 }, ...Array(14).fill(wifiPosition));
    expect(fixes.slice(-2).map(fix => fix.speedMps)).toEqual([null, 0]);
  });

  test('that jump get no speed that a car cannot reach', () => {
    const fixes = collectFixes(
      {},
      { longitude: 200 * METER_DEG, speed: 0, heading: 0 }
    );
    expect(fixes[1]).toMatchObject({ speedMps: 0 });
  });

  test('from the cache of iOS are dropped', () => {
    expect(collectFixes({ timestamp: -60_000 })).toEqual([]);
  });

  test('take the device’s time when it differs from GPS time on Android', () => {
    setPlatform('android');
    const fixes = collectFixes({ timestamp: 300_000 }, { timestamp: 301_000 });
    expect(fixes.map(fix => fix.timestampMs)).toEqual([0, 1000]);
  });

  test('with a negative accuracy are dropped', () => {
    expect(collectFixes({ accuracy: -1 })).toEqual([]);
  });
});

describe('the permission', () => {
  test('is denied when iOS grants only an approximate position', async () => {
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');
    expect(await createLocation().getPermission()).toBe('denied');
  });

  test('is requested for fine and coarse location together on Android', async () => {
    setPlatform('android');
    await createLocation().requestPermission();
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  });

  test('is undetermined on Android until a request is refused', async () => {
    setPlatform('android');
    jest
      .mocked(check)
      .mockResolvedValueOnce('denied')
      .mockResolvedValueOnce('denied');
    const location = createLocation();
    expect(await location.getPermission()).toBe('undetermined');
    expect(await location.requestPermission()).toBe('denied');
  });
});

describe('Android’s location setting', () => {
  beforeEach(() => {
    setPlatform('android');
    setLocationEnabled(false);
  });

  test('is reported at once, and then on each change', () => {
    const onChange = jest.fn();
    createLocation().watchEnabled(onChange);
    setLocationEnabled(true);
    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });

  test('starts the native watch only once it is on', () => {
    const { startObserving } = nativeModules.RNCGeolocation;
    const stopWatching = createLocation().watchPosition(() => {});
    expect(startObserving).not.toHaveBeenCalled();
    setLocationEnabled(true);
    expect(startObserving).toHaveBeenCalledTimes(1);
    stopWatching();
  });

  test('does not restart a watch that has been stopped', () => {
    const stopWatching = createLocation().watchPosition(() => {});
    stopWatching();
    setLocationEnabled(true);
    expect(nativeModules.RNCGeolocation.startObserving).not.toHaveBeenCalled();
  });

  test('is the page that opens while it is off', () => {
    createLocation().openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS'
    );
  });

  test('leaves the app’s own page to open while it is on', () => {
    setLocationEnabled(true);
    createLocation().openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
