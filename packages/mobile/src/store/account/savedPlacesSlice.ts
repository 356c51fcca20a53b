// The phone's copy of the user's saved places, which is available offline.

import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PlaceKind, SavedPlace } from '../../services/api.generated';
import { signedOut } from '../appEvents';

const KIND_ORDER: PlaceKind[] = ['home', 'work', 'custom'];

/** `places` is null until the server has answered once. */
const initialState: { places: SavedPlace[] | null } = { places: null };

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState,
  reducers: {
    savedPlacesReceived(state, action: PayloadAction<SavedPlace[]>) {
      state.places = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectHasLoadedSavedPlaces: state => state.places !== null,
    /** Home, then work, then the custom places. */
    selectSavedPlaces: createSelector(
      (state: typeof initialState) => state.places,
      places =>
        KIND_ORDER.flatMap(kind =>
          (places ?? []).filter(place => place.kind === kind)
        )
    ),
  },
});

export const { savedPlacesReceived } = savedPlacesSlice.actions;
export const { selectHasLoadedSavedPlaces, selectSavedPlaces } =
  savedPlacesSlice.selectors;
