// The alert features that the country at the driver's position allows.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Features } from '../../services/api.generated';

// Police and cameras stay hidden until the server has allowed them once.
const initialState: Features = {
  country: null,
  cameraAlerts: false,
  policeAlerts: false,
};

export const featuresSlice = createSlice({
  name: 'features',
  initialState,
  reducers: {
    featuresLoaded(state, action: PayloadAction<Features>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { featuresLoaded } = featuresSlice.actions;
