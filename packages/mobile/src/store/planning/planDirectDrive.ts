// Plans a drive without Route Preview: from the car, now, on the fastest route
// that the driver's settings and passes allow.

import { isRouteAllowed } from '../../helpers/planning/routeComparison';
import type { SearchResult } from '../../services/api.generated';
import { fetchRoutes } from '../../services/uncachedApi';
import type { DriveStart } from '../driving/driveThunks';
import { selectFix } from '../driving/locationSlice';
import type { AppThunk } from '../types';
import { buildRouteRequest } from './routeRequest';

export type DirectDriveFailure =
  | { status: 'noFix' }
  | { status: 'passRequired' }
  | { status: 'failed'; error: unknown };

type DirectDriveResult =
  { status: 'planned'; drive: DriveStart } | DirectDriveFailure;

export const planDirectDrive =
  (destination: SearchResult): AppThunk<Promise<DirectDriveResult>> =>
  async (dispatch, getState) => {
    const request = buildRouteRequest(getState(), {
      origin: null,
      destination,
      stops: [],
      plannedTime: null,
    });
    // A manual start point gives a request too, but cannot be driven from.
    if (!request || !selectFix(getState())) return { status: 'noFix' };
    const { data, error } = await dispatch(fetchRoutes(request));
    if (!data) return { status: 'failed', error };
    const route = data.routes.find(isRouteAllowed);
    if (!route) return { status: 'passRequired' };
    return {
      status: 'planned',
      drive: { route, origin: request.origin, destination, stops: [] },
    };
  };
