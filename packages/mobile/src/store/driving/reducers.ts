// The driving feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { locationSlice } from './locationSlice';

export const createDrivingReducers = (persist: PersistSlice) => ({
  location: persist(locationSlice, { fields: ['manualPosition'] }),
});
