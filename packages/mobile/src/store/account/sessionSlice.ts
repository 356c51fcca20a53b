// The signed-in user. The token is stored in the keychain only.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionCreated, User } from '../../services/api.generated';
import { signedOut } from '../appEvents';

interface SessionState {
  token: string | null;
  user: User | null;
}

const initialState: SessionState = { token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, action: PayloadAction<SessionCreated>) => action.payload,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: { selectUser: state => state.user },
});

export const { signedIn } = sessionSlice.actions;
export const { selectUser } = sessionSlice.selectors;
