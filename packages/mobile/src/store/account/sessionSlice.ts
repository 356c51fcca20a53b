// The signed-in user. The token is stored in the keychain only.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  api,
  type SessionCreated,
  type User,
} from '../../services/api.generated';
import { signedOut } from '../appEvents';

interface SessionState {
  token: string | null;
  user: User | null;
  /** Fields saved since the last `GET /me` was sent. Its response may predate them. */
  savedFields: Partial<User>;
  hasAnsweredSharingConsent: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  savedFields: {},
  hasAnsweredSharingConsent: false,
};

const { getUser, updateUser } = api.endpoints;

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
      .addMatcher(getUser.matchPending, state => {
        state.savedFields = {};
      })
      .addMatcher(getUser.matchFulfilled, (state, { payload }) => {
        // A response can arrive after its user has signed out.
        if (state.user?.id !== payload.id) return;
        state.user = { ...payload, ...state.savedFields };
      })
      .addMatcher(updateUser.matchFulfilled, (state, { payload, meta }) => {
        if (state.user?.id !== payload.id) return;
        // The response's other fields may predate a concurrent update.
        const { userUpdate } = meta.arg.originalArgs;
        const fields = Object.fromEntries(
          Object.entries(payload).filter(([name]) => name in userUpdate)
        );
        Object.assign(state.user, fields);
        Object.assign(state.savedFields, fields);
      }),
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
