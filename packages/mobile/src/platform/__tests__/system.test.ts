import { nativeModules } from '../../../dev/testing/native/nativeMocks';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Dirs, FileSystem } from 'react-native-file-access';
import { getCountry } from 'react-native-localize';
import {
  setCarConnected,
  setDisplayVisible,
} from '../../../dev/testing/native/autoPlayMock';
import { secureStorage } from '../secureStorage';
import { createSystem } from '../system/system';

const { RNDocumentPicker, RNKeychainManager } = nativeModules;
const API_URL = 'http://localhost:8000';
const CANCELLATION = { code: 'OPERATION_CANCELED' };

test('reachability is checked against the app’s own server', () => {
  createSystem(API_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the network state %j is online: %s', (state, expected) => {
  const onChange = jest.fn();
  createSystem(API_URL).watchConnectivity(onChange);
  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0](state as NetInfoState);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['GB', true],
  ['UY', false],
])('a metric phone in %s uses miles: %s', (country, expected) => {
  jest.mocked(getCountry).mockReturnValueOnce(country);
  expect(createSystem(API_URL).getLocale().usesMiles).toBe(expected);
});

test('the car’s display counts as foreground on a second connection', () => {
  const onChange = jest.fn();
  setDisplayVisible('phone', false);
  createSystem(API_URL).watchForeground(onChange);
  [true, false, true].forEach(isConnected => setCarConnected(isConnected));
  setDisplayVisible('car', true);
  expect(onChange).toHaveBeenLastCalledWith(true);
});

describe('files', () => {
  test('a picked file is uploaded by its URI, name and type', async () => {
    const part = {
      uri: 'file:///prices.csv',
      name: 'prices.csv',
      type: 'text/csv',
    };
    RNDocumentPicker.pick.mockResolvedValue([{ ...part, size: 120 }]);
    const [file] = await createSystem(API_URL).pickFiles('csv');
    const form = new FormData();
    const append = jest.spyOn(form, 'append').mockImplementation();
    file?.appendTo(form, 'files');
    expect(append).toHaveBeenCalledWith('files', part);
  });

  test('cancelling the picker gives no files', async () => {
    RNDocumentPicker.pick.mockRejectedValue(CANCELLATION);
    expect(await createSystem(API_URL).pickFiles('audio')).toEqual([]);
  });

  test('cancelling a save resolves false', async () => {
    RNDocumentPicker.writeDocuments.mockRejectedValue(CANCELLATION);
    expect(await createSystem(API_URL).saveFile('data.json', '{}')).toBe(false);
  });

  test('a failed save rejects', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'disk full' }]);
    await expect(
      createSystem(API_URL).saveFile('data.json', '{}')
    ).rejects.toThrow('disk full');
  });

  test('a saved file leaves no copy in the cache', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: null }]);
    expect(await createSystem(API_URL).saveFile('data.json', '{}')).toBe(true);
    expect(await FileSystem.exists(`${Dirs.CacheDir}/data.json`)).toBe(false);
  });
});

describe('the session token', () => {
  test('is readable while the phone is locked, and is left out of backups', async () => {
    await secureStorage.writeToken('token');
    expect(RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
      expect.any(String),
      'token'
    );
  });

  test.each([
    [{ password: 'token' }, 'token'],
    [false, null],
  ])('for the keychain entry %j is %j', async (entry, expected) => {
    RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue(entry);
    expect(await secureStorage.readToken()).toBe(expected);
  });
});
