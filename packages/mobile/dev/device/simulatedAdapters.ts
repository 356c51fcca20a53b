// Stand-ins that read from a simulated device and record to it. Jest uses them
// as they are; the browser replaces those that it can really perform.

import type { DeviceAdapters } from '../../src/platform/types';
import type { SimulatedDevice } from './SimulatedDevice';
import { createSimulatedCarDisplay } from './simulatedCarDisplay';
import { createSimulatedMediaControl } from './simulatedMediaControl';

export const TOKEN_KEY = 'keychain:token';

const INSTALLED_VOICES = [
  'en-US',
  'en-GB',
  'en-AU',
  'es-ES',
  'es-MX',
  'fr-FR',
  'de-DE',
].map(language => ({
  id: `voice-${language}`,
  name: 'Standard',
  language,
}));

export interface KeyValueStore {
  get(key: string): string | null | undefined;
  set(key: string, value: string): unknown;
  delete(key: string): unknown;
}

export function createSimulatedAdapters(
  device: SimulatedDevice,
  items: KeyValueStore = device.storedItems
): Omit<DeviceAdapters, 'MapView' | 'DatePicker'> {
  return {
    clock: { getTimeMs: () => device.timeMs },
    location: {
      getPermission: async () => device.locationPermission.get(),
      async requestPermission() {
        if (device.locationPermission.get() === 'undetermined') {
          device.locationPermission.set('granted');
        }
        return device.locationPermission.get();
      },
      watchEnabled: device.isLocationEnabled.watch,
      openSettings() {
        device.settingsOpenCount += 1;
      },
      watchPosition(onFix) {
        device.positionWatchers.add(onFix);
        return () => device.positionWatchers.delete(onFix);
      },
    },
    speech: {
      listVoices: async () => INSTALLED_VOICES,
      speak: async text => void device.spokenTexts.push(text),
      stop() {},
    },
    clips: {
      async download(url, directory, fileName) {
        device.downloadedClips.set(`${directory}/${fileName}`, url);
      },
      async removeDirectory(directory) {
        [...device.downloadedClips.keys()]
          .filter(path => path.startsWith(`${directory}/`))
          .forEach(path => device.downloadedClips.delete(path));
      },
      async play(directory, fileName) {
        const path = `${directory}/${fileName}`;
        if (!device.downloadedClips.has(path))
          throw new Error(`Clip ${path} is not downloaded`);
        device.playedClips.push(path);
      },
      stop() {},
    },
    storage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => items.set(key, value),
      removeItem: async key => items.delete(key),
    },
    secureStorage: {
      readToken: async () => items.get(TOKEN_KEY) ?? null,
      writeToken: async token => void items.set(TOKEN_KEY, token),
      clearToken: async () => void items.delete(TOKEN_KEY),
    },
    notifications: {
      requestPermission: async () => 'granted',
      show: async (_, text) => void device.notifications.push(text),
      async schedule(id, text, timeMs) {
        device.scheduledNotifications.set(id, { ...text, timeMs });
      },
      listScheduledIds: async () => [...device.scheduledNotifications.keys()],
      cancel: async id => void device.scheduledNotifications.delete(id),
    },
    pushGateway: {
      register: async token => void device.pushTokens.push(token),
      send: async (userId, payload) =>
        void device.pushes.push({ userId, payload }),
    },
    backgroundDrive: {
      async start(nextTurn) {
        device.driveNotification = nextTurn;
      },
      async update(nextTurn) {
        device.driveNotification = nextTurn;
      },
      async stop() {
        device.driveNotification = null;
      },
    },
    mediaControl: createSimulatedMediaControl(device),
    carDisplay: createSimulatedCarDisplay(),
    system: {
      getLocale: () => device.locale,
      watchConnectivity: device.isOnline.watch,
      watchForeground: device.isForeground.watch,
      openSettings() {
        device.settingsOpenCount += 1;
      },
      playHaptic: kind => device.haptics.push(kind),
      shareText: async text => void device.sharedTexts.push(text),
      async saveFile(fileName, content) {
        device.savedFiles.push({ fileName, content });
        return true;
      },
      pickFiles: async () => device.filesToPick,
    },
  };
}
