// Stores each slice under its own key with the format version, so that a
// change to one slice rewrites only that slice.

import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type Storage,
} from 'redux-persist';

export const STORAGE_VERSION = 1;

interface PersistOptions<State> {
  /** The fields to store; all of them by default. */
  fields?: (keyof State & string)[];
  /** Maps a format version to the upgrade from the previous version. */
  migrations?: MigrationManifest;
}

export type PersistSlice = <State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  options?: PersistOptions<State>
) => Reducer<State>;

export function createSlicePersister(storage: Storage): PersistSlice {
  return <State extends object>(
    slice: { name: string; reducer: Reducer<State> },
    { fields, migrations = {} }: PersistOptions<State> = {}
  ) =>
    // The cast hides redux-persist's `_persist` field from selectors.
    persistReducer(
      {
        key: slice.name,
        storage,
        version: STORAGE_VERSION,
        whitelist: fields,
        migrate: createMigrate(migrations),
        // With a timeout, a slow read would start empty and overwrite the data.
        timeout: 0,
      },
      slice.reducer
    ) as unknown as Reducer<State>;
}
