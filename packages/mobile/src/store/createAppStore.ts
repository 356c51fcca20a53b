// Builds the store outside React, because the car display and background
// guidance use it without the phone's component tree.

import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../services/api.generated';
import { addAccountListeners } from './account/listeners';
import { addAlertsListeners } from './alerts/listeners';
import { appStarted } from './appEvents';
import { addCarListeners } from './car/listeners';
import { foregroundChanged } from './device/deviceSlice';
import { addDeviceListeners } from './device/listeners';
import { driveEnded } from './driving/driveSlice';
import { addDrivingListeners } from './driving/listeners';
import { addPlanningListeners } from './planning/listeners';
import { restoreSession } from './account/restoreSession';
import { createRootReducer } from './rootReducer';
import type { StartListening, StoreDependencies } from './types';

export function createAppStore(dependencies: StoreDependencies) {
  const listeners = createListenerMiddleware({ extra: dependencies });
  const startListening = listeners.startListening as StartListening;
  addDeviceListeners(startListening);
  addAccountListeners(startListening);
  addPlanningListeners(startListening);
  addDrivingListeners(startListening);
  addAlertsListeners(startListening);
  addCarListeners(startListening);

  const store = configureStore({
    reducer: createRootReducer(dependencies.adapters.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached route on each GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, async () => {
    await store.dispatch(restoreSession());
    store.dispatch(appStarted());
  });
  // redux-persist writes from a timer, and Android pauses timers while the app
  // is in the background without a drive.
  startListening({
    matcher: isAnyOf(foregroundChanged, driveEnded),
    effect: () => persistor.flush(),
  });
  return { ...store, flushStorage: () => persistor.flush() };
}

export type AppStore = ReturnType<typeof createAppStore>;
