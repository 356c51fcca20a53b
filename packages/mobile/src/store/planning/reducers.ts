// The planning feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { plannedTripsSlice } from './plannedTripsSlice';
import { planSlice } from './planSlice';
import { recentPlacesSlice } from './recentPlacesSlice';

export const createPlanningReducers = (persist: PersistSlice) => ({
  plan: planSlice.reducer,
  plannedTrips: persist(plannedTripsSlice),
  recentPlaces: persist(recentPlacesSlice),
});
