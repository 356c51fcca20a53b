// The short message at the bottom of the screen. A new one replaces the last.

import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export type ToastTone = 'success' | 'info' | 'error';

export interface Toast {
  id: string;
  text: string;
  tone: ToastTone;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: {
      prepare: (text: string, tone: ToastTone = 'success') => ({
        payload: { id: nanoid(), text, tone },
      }),
      reducer(state, action: PayloadAction<Toast>) {
        state.current = action.payload;
      },
    },
    toastDismissed(state) {
      state.current = null;
    },
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
