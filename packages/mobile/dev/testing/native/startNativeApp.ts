// Starts the real store on the phone's adapters, over mocked native code.

import { emitPosition } from './nativeMocks';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createNativeAdapters } from '../../../src/platform/createNativeAdapters';
import type { Route } from '../../../src/services/api.generated';
import { selectFix } from '../../../src/store/driving/locationSlice';
import { dispatchDriveStart } from '../driveActions';
import { listFixesAlong, type UntimedFix } from '../../fixtures/drawnFixes';
import { flushPromises, startTestApp, type TestApp } from '../startTestApp';

export async function emitPositions(
  { store }: TestApp,
  fixes: UntimedFix[]
): Promise<void> {
  for (const { lat, lng, speedMps, headingDeg } of fixes) {
    const previousMs = selectFix(store.getState())?.timestampMs ?? Date.now();
    emitPosition(previousMs + 1000, {
      latitude: lat,
      longitude: lng,
      speed: speedMps,
      heading: headingDeg,
    });
    await flushPromises();
  }
}

export async function startNativeApp(): Promise<TestApp> {
  clearAllMockStorages();
  const adapters = createNativeAdapters({
    apiUrl: 'http://localhost',
    mapboxAccessToken: undefined,
    CarMap: () => null,
  });
  const app = await startTestApp({ adapters });
  await emitPositions(app, listFixesAlong('0,0 0,20').slice(0, 1));
  return app;
}

export async function startNativeDrive(
  app: TestApp,
  route?: Route
): Promise<void> {
  dispatchDriveStart(app, { route });
  await flushPromises();
}
