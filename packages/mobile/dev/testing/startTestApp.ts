// Starts the real store on a simulated device and the fixed-JSON server.

import { setImmediate, setTimeout } from 'node:timers/promises';
import { createElement } from 'react';
import { View } from 'react-native';
import type { DeviceAdapters } from '../../src/platform/types';
import {
  createServerConnection,
  type ServerConnection,
} from '../../src/services/serverConnection';
import { api } from '../../src/services/api.generated';
import { appStopped } from '../../src/store/appEvents';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { selectHasStarted } from '../../src/store/device/deviceSlice';
import type { RootState } from '../../src/store/types';
import { createSimulatedAdapters } from '../device/simulatedAdapters';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { applyConnectivity } from '../device/simulatedNetwork';
import { FixedJsonServer } from './FixedJsonServer';

export interface TestAppOptions {
  /** Pass the device of a stopped app to start again on its stored data. */
  device?: SimulatedDevice;
  server?: FixedJsonServer;
  adapters?: Partial<DeviceAdapters>;
  openSocket?: ServerConnection['openSocket'];
}

export interface TestApp {
  store: AppStore;
  device: SimulatedDevice;
  server: FixedJsonServer;
  adapters: DeviceAdapters;
  /** Ends the app as the operating system would. Runs after each test. */
  stop(): Promise<void>;
}

const runningApps = new Set<TestApp>();

afterEach(() => {
  // A test may end with fake timers, under which storage never flushes.
  runningApps.forEach(app => void app.stop());
});

// The store notifies its subscribers in an animation frame, which is a timer in
// Jest and fails the run if it fires after the test file's teardown.
afterAll(() => setTimeout(0));

function createPermittedDevice(): SimulatedDevice {
  const device = new SimulatedDevice();
  device.locationPermission.set('granted');
  return device;
}

/** A socket that stays in the connecting state. */
const openIdleSocket = () =>
  Object.assign(new EventTarget(), {
    readyState: 0,
    send() {},
    close() {},
  }) as unknown as WebSocket;

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => unknown
): Promise<void> {
  return new Promise(resolve => {
    const checkState = () => {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Lets every pending promise settle, under real or fake timers. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

export async function startTestApp(
  options: TestAppOptions = {}
): Promise<TestApp> {
  const {
    device = createPermittedDevice(),
    server = new FixedJsonServer(),
    openSocket = openIdleSocket,
  } = options;
  const adapters: DeviceAdapters = {
    ...createSimulatedAdapters(device),
    // Both render a plain view, on which a test reads props and fires events.
    MapView: props => createElement(View, { testID: 'map', ...props }),
    DatePicker: props => createElement(View, props),
    ...options.adapters,
  };
  const connection = createServerConnection('http://localhost');
  connection.httpClient.defaults.adapter = server.axiosAdapter;
  const store = createAppStore({
    adapters,
    server: applyConnectivity({ ...connection, openSocket }, device),
  });

  const app: TestApp = {
    store,
    device,
    server,
    adapters,
    async stop() {
      runningApps.delete(app);
      store.dispatch(appStopped());
      store.dispatch(api.util.resetApiState());
      await store.flushStorage();
    },
  };
  runningApps.add(app);
  await waitForState(store, selectHasStarted);
  await flushPromises();
  return app;
}
