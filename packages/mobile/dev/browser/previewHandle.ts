// What the running preview exposes to the control panel and to browser tests.

import type { AppStore } from '../../src/store/createAppStore';
import type { SimulatedCar } from '../device/SimulatedCar';
import type { SimulatedDevice } from '../device/SimulatedDevice';

export interface PreviewHandle {
  device: SimulatedDevice;
  car: SimulatedCar;
  store: AppStore;
}

export const PREVIEW_READY_MESSAGE = 'clearway-preview-ready';

/** localStorage keys of the device state that outlives a reload. */
export const PERMISSION_KEY = 'device:locationPermission';
export const POSE_KEY = 'device:pose';

declare global {
  interface Window {
    clearway: PreviewHandle;
  }
}
