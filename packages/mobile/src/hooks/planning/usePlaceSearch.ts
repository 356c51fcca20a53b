// Searches as the driver types. The last results stay while the next ones load,
// and when a request fails.

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useSearchPlacesQuery } from '../../services/api.generated';
import { useCoarsePosition } from './useCoarsePosition';

const DEBOUNCE_MS = 150;

export function usePlaceSearch(text: string) {
  const query = text.trim();
  const position = useCoarsePosition();
  const [request, setRequest] = useState({ query, position });
  const isDebouncing = request.query !== query;

  // The position is fixed per query, so results do not reorder in a moving car.
  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(
      () => setRequest({ query, position }),
      DEBOUNCE_MS
    );
    return () => clearTimeout(timer);
  }, [isDebouncing, query, position]);

  const { lat, lng } = request.position ?? {};
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    request.query ? { q: request.query, lat, lng } : skipToken
  );
  return {
    results: data?.results,
    isSearching: isDebouncing || isFetching,
    error: isFetching ? undefined : error,
    retry: refetch,
  };
}
