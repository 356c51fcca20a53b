// The account feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { sessionSlice } from './sessionSlice';

export const createAccountReducers = (persist: PersistSlice) => ({
  session: persist(sessionSlice, { fields: ['user'] }),
});
