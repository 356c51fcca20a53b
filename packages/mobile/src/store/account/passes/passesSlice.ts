// The phone's copy of the user's passes, which is available offline.

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Pass } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';

/** `passes` is null until the server has answered once. */
const initialState: { passes: Pass[] | null } = { passes: null };

/** Matches the server's confirmation of a created, updated or deleted pass. */
export const isPassChange = isAnyOf(
  api.endpoints.createPass.matchFulfilled,
  api.endpoints.updatePass.matchFulfilled,
  api.endpoints.deletePass.matchFulfilled
);

export const passesSlice = createSlice({
  name: 'passes',
  initialState,
  reducers: {
    passesReceived(state, action: PayloadAction<Pass[]>) {
      state.passes = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectPasses: state => state.passes },
});

export const { passesReceived } = passesSlice.actions;
export const { selectPasses } = passesSlice.selectors;
