// Actions that several features handle.

import { createAction } from '@reduxjs/toolkit';

/** Stored state is loaded; features start their subscriptions. */
export const appStarted = createAction('app/started');

/** Features release every subscription and timer. */
export const appStopped = createAction('app/stopped');

/**
 * The session ended, and features clear the user's data. With the reason
 * `expired` (a 401), the active drive and the account's queued reports stay.
 */
export const signedOut = createAction<{
  reason: 'requested' | 'deleted' | 'expired';
}>('app/signedOut');

export const historyDeleted = createAction('app/historyDeleted');

/** Every stored slice returns to its initial state. */
export const storedDataCleared = createAction('app/storedDataCleared');
