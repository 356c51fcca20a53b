// Combines the slices of every feature.

import { combineReducers } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import { api } from '../services/api.generated';
import { createAccountReducers } from './account/reducers';
import { createAlertsReducers } from './alerts/reducers';
import { deviceSlice } from './device/deviceSlice';
import { createDrivingReducers } from './driving/reducers';
import { createSlicePersister } from './persistence';
import { createPlanningReducers } from './planning/reducers';
import { poiFiltersSlice } from './pois/poiFiltersSlice';
import { preferencesSlice } from './preferencesSlice';
import { toastSlice } from './toastSlice';

export function createRootReducer(storage: Storage) {
  const persist = createSlicePersister(storage);
  return combineReducers({
    [api.reducerPath]: api.reducer,
    device: deviceSlice.reducer,
    toast: toastSlice.reducer,
    preferences: persist(preferencesSlice),
    poiFilters: persist(poiFiltersSlice),
    ...createAccountReducers(persist),
    ...createPlanningReducers(persist),
    ...createDrivingReducers(persist),
    ...createAlertsReducers(persist),
  });
}
