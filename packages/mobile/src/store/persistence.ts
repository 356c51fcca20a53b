// Stores each slice under its own key with the format version, so that a
// change to one slice rewrites only that slice.

import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistMigrate,
  type Storage,
} from 'redux-persist';
import { storedDataCleared } from './appEvents';

export const STORAGE_VERSION = 1;

interface StoredSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState: () => State;
}

interface PersistOptions<State> {
  /** The fields to store; all of them by default. */
  fields?: (keyof State & string)[];
  /** Maps a format version to the upgrade from the previous version. */
  migrations?: MigrationManifest;
}

export type PersistSlice = <State extends object>(
  slice: StoredSlice<State>,
  options?: PersistOptions<State>
) => Reducer<State>;

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Discards a state in which a field differs in type from its non-null default. */
function createCheckedMigrate(
  migrations: MigrationManifest,
  initialState: object
): PersistMigrate {
  const migrate = createMigrate(migrations);
  const defaults = new Map<string, unknown>(Object.entries(initialState));
  return async (storedState, version) => {
    const state = await migrate(storedState, version);
    const isValid = Object.entries(state ?? {}).every(
      ([field, value]) =>
        getJsonType(value) === getJsonType(defaults.get(field) ?? value)
    );
    return isValid ? state : undefined;
  };
}

export function createSlicePersister(storage: Storage): PersistSlice {
  return <State extends object>(
    slice: StoredSlice<State>,
    { fields, migrations = {} }: PersistOptions<State> = {}
  ) =>
    // The cast hides redux-persist's `_persist` field from selectors.
    persistReducer(
      {
        key: slice.name,
        storage,
        version: STORAGE_VERSION,
        whitelist: fields,
        migrate: createCheckedMigrate(migrations, slice.getInitialState()),
        // With a timeout, a slow read would start empty and overwrite the data.
        timeout: 0,
      },
      (state: State | undefined, action) =>
        slice.reducer(
          storedDataCleared.match(action) ? undefined : state,
          action
        )
    ) as unknown as Reducer<State>;
}
