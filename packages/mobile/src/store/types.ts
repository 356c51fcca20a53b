// Types that thunks, listeners and hooks share.

import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceAdapters } from '../platform/types';
import type { ServerConnection } from '../services/serverConnection';
import type { createRootReducer } from './rootReducer';

/** The `extra` argument of every thunk and listener. */
export interface StoreDependencies {
  adapters: DeviceAdapters;
  server: ServerConnection;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
