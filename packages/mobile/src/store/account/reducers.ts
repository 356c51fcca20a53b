// The account feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { savedPlacesSlice } from './savedPlacesSlice';
import { sessionSlice } from './sessionSlice';

export const createAccountReducers = (persist: PersistSlice) => ({
  session: persist(sessionSlice, {
    fields: ['user', 'hasAnsweredSharingConsent'],
  }),
  savedPlaces: persist(savedPlacesSlice),
});
