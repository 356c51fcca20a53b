import { configureStore, createSlice, Tuple } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { TOKEN_KEY } from '../../../dev/device/simulatedAdapters';
import { SimulatedDevice } from '../../../dev/device/SimulatedDevice';
import {
  STORAGE_VERSION_1,
  STORED_AT_MS,
} from '../../../dev/fixtures/storageVersion1';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { createSlicePersister, STORAGE_VERSION } from '../persistence';
import { preferencesChanged } from '../preferencesSlice';

async function storeDarkAppearance() {
  const app = await startTestApp();
  app.store.dispatch(preferencesChanged({ appearance: 'dark' }));
  await app.stop();
  return app.device;
}

test('a preference survives a restart', async () => {
  const device = await storeDarkAppearance();

  const { store } = await startTestApp({ device });

  expect(store.getState().preferences.appearance).toBe('dark');
});

test('storage of version 1 opens whole', async () => {
  const device = new SimulatedDevice();
  device.timeMs = STORED_AT_MS;
  device.isOnline.set(false);
  device.storedItems.set(TOKEN_KEY, 'token');
  for (const [name, fields] of Object.entries(STORAGE_VERSION_1)) {
    const entries = Object.entries({ ...fields, _persist: { version: 1 } }).map(
      ([field, value]) => [field, JSON.stringify(value)]
    );
    device.storedItems.set(
      `persist:${name}`,
      JSON.stringify(Object.fromEntries(entries))
    );
  }

  const { store } = await startTestApp({ device });

  expect(store.getState()).toMatchObject(STORAGE_VERSION_1);
});

test('a stored slice carries the format version', async () => {
  const device = await storeDarkAppearance();

  const stored = JSON.parse(device.storedItems.get('persist:preferences')!);

  expect(JSON.parse(stored._persist).version).toBe(STORAGE_VERSION);
});

test('the app starts with defaults when every stored slice is truncated', async () => {
  const device = await storeDarkAppearance();
  device.storedItems.forEach((value, key) =>
    device.storedItems.set(key, value.slice(0, 12))
  );
  jest.spyOn(console, 'log').mockImplementation();

  const { store } = await startTestApp({ device });

  expect(store.getState().preferences.appearance).toBe('system');
});

test.each(['null', '{}', '7'])(
  'a slice starts with defaults when one of its lists is stored as %s',
  async value => {
    const device = await storeDarkAppearance();
    device.storedItems.set(
      'persist:preferences',
      JSON.stringify({ appearance: '"dark"', disabledAlertTypes: value })
    );

    const { store } = await startTestApp({ device });

    expect(store.getState().preferences.disabledAlertTypes).toEqual([]);
  }
);

test('a migration upgrades a slice before its types are checked', async () => {
  const { adapters } = await startTestApp();
  await adapters.storage.setItem('persist:notes', '{"items":"7"}');
  const slice = createSlice({
    name: 'notes',
    initialState: { items: [] },
    reducers: {},
  });
  const reducer = createSlicePersister(adapters.storage)(slice, {
    migrations: {
      [STORAGE_VERSION]: state => state && { ...state, items: [7] },
    },
  });
  const store = configureStore({ reducer, middleware: () => new Tuple() });

  await new Promise<void>(resolve => persistStore(store, null, resolve));

  expect(store.getState().items).toEqual([7]);
});
