// Builds the app with the browser's stand-ins, as index.js does with the phone's.

import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { App } from '../../App';
import type { PermissionStatus } from '../../src/platform/types';
import { createServerConnection } from '../../src/services/serverConnection';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { selectActiveRoute } from '../../src/store/driving/driveSlice';
import { SimulatedCar } from '../device/SimulatedCar';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { applyConnectivity } from '../device/simulatedNetwork';
import { createBrowserAdapters } from './browserAdapters';
import {
  PERMISSION_KEY,
  POSE_KEY,
  PREVIEW_READY_MESSAGE,
} from './previewHandle';

// The bottom sheet calls a method that react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// A phone reports a layout when only a view's padding changes, as the sheet's
// does under a footer. react-native-web observes the content box and misses it.
window.ResizeObserver = class extends ResizeObserver {
  observe(target: Element): void {
    super.observe(target, { box: 'border-box' });
  }
};

function createDevice(): SimulatedDevice {
  const device = new SimulatedDevice();
  device.locale.languageTag = new Intl.NumberFormat().resolvedOptions().locale;
  const storedPermission = localStorage.getItem(
    PERMISSION_KEY
  ) as PermissionStatus | null;
  device.locationPermission.set(storedPermission ?? 'undetermined');
  device.locationPermission.watch(status =>
    localStorage.setItem(PERMISSION_KEY, status)
  );
  window.addEventListener('online', () => device.isOnline.set(true));
  window.addEventListener('offline', () => device.isOnline.set(false));
  return device;
}

function createCar(device: SimulatedDevice): SimulatedCar {
  const car = new SimulatedCar(device);
  const storedPose = localStorage.getItem(POSE_KEY);
  if (storedPose) car.moveTo(JSON.parse(storedPose));
  car.pose.watch(pose => localStorage.setItem(POSE_KEY, JSON.stringify(pose)));
  return car;
}

function followActiveRoute(car: SimulatedCar, store: AppStore): void {
  let followedGeometry: string | undefined;
  store.subscribe(() => {
    const route = selectActiveRoute(store.getState());
    if (route?.geometry === followedGeometry) return;
    followedGeometry = route?.geometry;
    car.followRoute(route);
  });
}

export function startBrowserApp(): ReactElement {
  const device = createDevice();
  const car = createCar(device);
  const adapters = createBrowserAdapters(device);
  const server = applyConnectivity(
    createServerConnection(`${location.origin}/api`),
    device
  );
  const store = createAppStore({ adapters, server });
  followActiveRoute(car, store);
  car.startTimer();

  window.clearway = { device, car, store };
  window.parent.postMessage(PREVIEW_READY_MESSAGE, location.origin);
  return <App adapters={adapters} store={store} />;
}
