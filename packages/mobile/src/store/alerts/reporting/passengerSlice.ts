// Whether the user has said that they are a passenger, and since when.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { declaredAtMs: number | null } = { declaredAtMs: null };

export const passengerSlice = createSlice({
  name: 'passenger',
  initialState,
  reducers: {
    passengerDeclared(state, action: PayloadAction<number>) {
      state.declaredAtMs = action.payload;
    },
    passengerCleared: () => initialState,
  },
  selectors: { selectIsPassenger: state => state.declaredAtMs !== null },
});

export const { passengerDeclared, passengerCleared } = passengerSlice.actions;
export const { selectIsPassenger } = passengerSlice.selectors;
