// The saved places that Search lists above the results of `query`.

import { useState } from 'react';
import { matchesQuery } from '../../helpers/planning/placeMatching';
import type { SavedPlace } from '../../services/api.generated';
import { useSavedPlaces } from '../account/useSavedPlaces';

/** Omits places saved since `query` changed, so that a tap on a star moves no result. */
export function useMatchingSavedPlaces(query: string): SavedPlace[] {
  const { places } = useSavedPlaces();
  const [snapshot, setSnapshot] = useState({ query, places });
  if (snapshot.query !== query) setSnapshot({ query, places });

  if (!query) return places;
  return places.filter(
    ({ id, label, address }) =>
      snapshot.places.some(place => place.id === id) &&
      matchesQuery(`${label} ${address}`, query)
  );
}
