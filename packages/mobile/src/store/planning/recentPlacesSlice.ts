// The places that the driver last chose. They never leave the phone.

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { isSamePosition } from '../../helpers/positions';
import type { SearchResult } from '../../services/api.generated';
import { historyDeleted, signedOut } from '../appEvents';

export const MAX_RECENT_PLACE_COUNT = 12;

const initialState: { places: SearchResult[] } = { places: [] };

export const recentPlacesSlice = createSlice({
  name: 'recentPlaces',
  initialState,
  reducers: {
    recentPlaceAdded(state, { payload }: PayloadAction<SearchResult>) {
      const others = state.places.filter(
        place => !isSamePosition(place, payload)
      );
      state.places = [payload, ...others].slice(0, MAX_RECENT_PLACE_COUNT);
    },
    recentPlaceRemoved(state, { payload }: PayloadAction<SearchResult>) {
      state.places = state.places.filter(
        place => !isSamePosition(place, payload)
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(historyDeleted, signedOut), () => initialState),
  selectors: { selectRecentPlaces: state => state.places },
});

export const { recentPlaceAdded, recentPlaceRemoved } =
  recentPlacesSlice.actions;
export const { selectRecentPlaces } = recentPlacesSlice.selectors;
