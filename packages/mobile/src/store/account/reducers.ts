// The account feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { passesSlice } from './passes/passesSlice';
import { savedPlacesSlice } from './savedPlacesSlice';
import { sessionSlice } from './sessionSlice';
import { syncedSettingsSlice } from './settings/syncedSettingsSlice';

export const createAccountReducers = (persist: PersistSlice) => ({
  session: persist(sessionSlice, {
    fields: ['user', 'hasAnsweredSharingConsent'],
  }),
  savedPlaces: persist(savedPlacesSlice),
  passes: persist(passesSlice),
  syncedSettings: persist(syncedSettingsSlice),
});
