// The token that identifies this installation to the push gateway. Signing out
// discards it, so that two accounts never share one.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../appEvents';

const initialState: { token: string | null } = { token: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushTokenAssigned(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { pushTokenAssigned } = pushSlice.actions;
