// The alerts feature's slices and what each one stores.

import type { PersistSlice } from '../persistence';
import { featuresSlice } from './featuresSlice';
import { realtimeSlice } from './live/realtimeSlice';
import { reportsSlice } from './live/reportsSlice';
import { pushSlice } from './pushSlice';
import { passengerSlice } from './reporting/passengerSlice';
import { queueSlice } from './reporting/queueSlice';

export const createAlertsReducers = (persist: PersistSlice) => ({
  features: persist(featuresSlice),
  passenger: passengerSlice.reducer,
  push: persist(pushSlice),
  realtime: realtimeSlice.reducer,
  reports: reportsSlice.reducer,
  reportQueue: persist(queueSlice, {
    fields: ['userId', 'items', 'lastAcceptedAtMs'],
  }),
});
