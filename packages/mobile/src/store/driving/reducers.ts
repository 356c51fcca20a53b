// The driving feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';

export const createDrivingReducers = (persist: PersistSlice) => ({});
