// The planning feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';

export const createPlanningReducers = (persist: PersistSlice) => ({});
