// The driving feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { driveSlice } from './driveSlice';
import { guidanceSlice } from './guidanceSlice';
import { locationSlice } from './locationSlice';
import { reroutingSlice } from './rerouting/reroutingSlice';
import { tripOutboxSlice } from './trips/tripOutboxSlice';
import { voicePacksSlice } from './voicePacksSlice';

export const createDrivingReducers = (persist: PersistSlice) => ({
  location: persist(locationSlice, { fields: ['manualPosition'] }),
  drive: persist(driveSlice),
  tripOutbox: persist(tripOutboxSlice),
  voicePacks: persist(voicePacksSlice),
  guidance: guidanceSlice.reducer,
  rerouting: reroutingSlice.reducer,
});
