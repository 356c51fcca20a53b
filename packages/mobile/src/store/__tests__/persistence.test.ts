import { startTestApp } from '../../../dev/testing/startTestApp';
import { STORAGE_VERSION } from '../persistence';
import { preferencesChanged } from '../preferencesSlice';

async function storeImperialUnits() {
  const app = await startTestApp();
  app.store.dispatch(preferencesChanged({ units: 'imperial' }));
  await app.stop();
  return app.device;
}

test('a preference survives a restart', async () => {
  const device = await storeImperialUnits();

  const { store } = await startTestApp({ device });

  expect(store.getState().preferences.units).toBe('imperial');
});

test('a stored slice carries the format version', async () => {
  const device = await storeImperialUnits();

  const stored = JSON.parse(device.storedItems.get('persist:preferences')!);

  expect(JSON.parse(stored._persist).version).toBe(STORAGE_VERSION);
});

test('the app starts with defaults when every stored slice is truncated', async () => {
  const device = await storeImperialUnits();
  device.storedItems.forEach((value, key) =>
    device.storedItems.set(key, value.slice(0, 12))
  );
  jest.spyOn(console, 'log').mockImplementation();

  const { store } = await startTestApp({ device });

  expect(store.getState().preferences.units).toBe('metric');
});
