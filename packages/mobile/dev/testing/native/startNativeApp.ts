// Starts the real store on the phone's adapters, over mocked native code.

import { emitPosition } from './nativeMocks';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createNativeAdapters } from '../../../src/platform/createNativeAdapters';
import type { Route } from '../../../src/services/api.generated';
import { startDrive } from '../../../src/store/driving/driveThunks';
import { selectFix } from '../../../src/store/driving/locationSlice';
import { buildPlace } from '../../fixtures/drawnRoutes';
import { buildTurnRoute } from '../driveActions';
import { listFixesAlong, type UntimedFix } from '../simulateDrive';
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
  { store }: TestApp,
  route: Route = buildTurnRoute()
): Promise<void> {
  store.dispatch(
    startDrive({
      route,
      origin: buildPlace('Home', '0,0'),
      destination: buildPlace('Office', '5000,1000'),
      stops: [],
    })
  );
  await flushPromises();
}
