// What the driver last looked for along a route. It is stored on the phone,
// because a car keeps its fuel type and its connector.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { SORT_ORDERS, type PoiFilters } from '../../config/pois';

const initialState: PoiFilters = {
  kind: 'fuel',
  sortOrder: 'detour',
  fuelType: 'petrol',
  connectorType: null,
  isFastChargingOnly: false,
};

export const poiFiltersSlice = createSlice({
  name: 'poiFilters',
  initialState,
  reducers: {
    poiFiltersChanged(state, action: PayloadAction<Partial<PoiFilters>>) {
      Object.assign(state, action.payload);
      if (!SORT_ORDERS[state.kind].includes(state.sortOrder)) {
        state.sortOrder = 'detour';
      }
    },
  },
  selectors: { selectPoiFilters: state => state },
});

export const { poiFiltersChanged } = poiFiltersSlice.actions;
export const { selectPoiFilters } = poiFiltersSlice.selectors;
