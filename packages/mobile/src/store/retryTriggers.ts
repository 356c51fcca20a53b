// The actions after which a request that could not be sent may succeed.

import { isAnyOf } from '@reduxjs/toolkit';
import { socketConnected } from './alerts/live/realtimeSlice';
import { appStarted } from './appEvents';
import { connectivityChanged } from './device/deviceSlice';

/** A socket connection is the only sign that a server is back after an outage. */
export const isRetryTrigger = isAnyOf(
  appStarted,
  connectivityChanged,
  socketConnected
);
