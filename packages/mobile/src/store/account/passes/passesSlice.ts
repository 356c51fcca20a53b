// The phone's copy of the user's passes, which is available offline.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pass } from '../../../services/api.generated';
import { signedOut } from '../../appEvents';

/** `passes` is null until the server has answered once. */
const initialState: { passes: Pass[] | null } = { passes: null };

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
