// The POIs ahead on the trip's route. Distances count down as the car moves, and
// the last result of each kind stays when a request fails.

import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import {
  useListRoutePoisQuery,
  type PoiKind,
  type RoutePoi,
} from '../../services/api.generated';
import {
  selectTripOffsetM,
  selectTripRoute,
} from '../../store/pois/tripChanges';
import { useAppSelector } from '../useStore';

const REQUEST_INTERVAL_M = 2000;
const COUNTDOWN_INTERVAL_M = 100;

interface Progress {
  route: string | undefined;
  offsetM: number;
}

interface Result extends Progress {
  pois: RoutePoi[];
}

/** Changes with the route, and once the car has advanced by `intervalM`. */
const useProgress = (intervalM: number): Progress =>
  useAppSelector(
    state => ({
      route: selectTripRoute(state)?.id,
      offsetM: Math.round(selectTripOffsetM(state)),
    }),
    (first, second) =>
      first.route === second.route &&
      Math.abs(first.offsetM - second.offsetM) < intervalM
  );

function listPoisAhead(result: Result, progress: Progress): RoutePoi[] {
  const drivenM =
    result.route === progress.route ? progress.offsetM - result.offsetM : 0;
  return result.pois
    .map(poi => ({ ...poi, distanceAheadM: poi.distanceAheadM - drivenM }))
    .filter(poi => poi.distanceAheadM > -COUNTDOWN_INTERVAL_M);
}

export function useRoutePois(kind: PoiKind) {
  const { route, offsetM } = useProgress(REQUEST_INTERVAL_M);
  const progress = useProgress(COUNTDOWN_INTERVAL_M);
  const { currentData, error, isFetching, refetch } = useListRoutePoisQuery(
    route ? { route, kind, offsetM } : skipToken,
    { refetchOnMountOrArgChange: true }
  );

  const [results, setResults] = useState<Partial<Record<PoiKind, Result>>>({});
  const result = results[kind];
  if (currentData && currentData.pois !== result?.pois) {
    setResults({ ...results, [kind]: { ...currentData, route, offsetM } });
  }

  return {
    /** Undefined before the first result. */
    pois: useMemo(
      () => result && listPoisAhead(result, progress),
      [result, progress]
    ),
    searchStartM: offsetM,
    error: isFetching ? undefined : error,
    refetch,
  };
}
