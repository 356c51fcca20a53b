// The signed-in user. The token is stored in the keychain only.

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  type SessionCreated,
  type User,
} from '../../services/api.generated';
import { signedOut } from '../appEvents';

interface SessionState {
  token: string | null;
  user: User | null;
  hasAnsweredSharingConsent: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  hasAnsweredSharingConsent: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, action: PayloadAction<SessionCreated>) => ({
      ...initialState,
      ...action.payload,
    }),
    tokenRestored(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
    sharingConsentAnswered(state) {
      state.hasAnsweredSharingConsent = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(
        isAnyOf(
          api.endpoints.getUser.matchFulfilled,
          api.endpoints.updateUser.matchFulfilled
        ),
        (state, { payload }) => {
          // A response can arrive after its user has signed out.
          if (state.user?.id === payload.id) state.user = payload;
        }
      ),
  selectors: {
    selectUser: state => state.user,
    selectIsSignedIn: state => state.user !== null,
    selectNeedsSharingConsent: state =>
      state.user?.shareLocation === false && !state.hasAnsweredSharingConsent,
  },
});

export const { signedIn, tokenRestored, sharingConsentAnswered } =
  sessionSlice.actions;
export const { selectUser, selectIsSignedIn, selectNeedsSharingConsent } =
  sessionSlice.selectors;
