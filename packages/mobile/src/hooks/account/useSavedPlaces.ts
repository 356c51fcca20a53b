// The user's saved places: the phone's copy, refreshed from the server.

import { useListSavedPlacesQuery } from '../../services/api.generated';
import {
  selectHasLoadedSavedPlaces,
  selectSavedPlaces,
} from '../../store/account/savedPlacesSlice';
import { selectIsSignedIn } from '../../store/account/sessionSlice';
import { useAppSelector } from '../useStore';

export function useSavedPlaces() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const places = useAppSelector(selectSavedPlaces);
  const hasLoaded = useAppSelector(selectHasLoadedSavedPlaces);
  const { error, isFetching, refetch } = useListSavedPlacesQuery(undefined, {
    skip: !isSignedIn,
  });
  return {
    places,
    home: places.find(place => place.kind === 'home'),
    work: places.find(place => place.kind === 'work'),
    isLoading: isFetching && !hasLoaded,
    /** False while it is unknown whether the user has places. */
    isEmpty: !isSignedIn || (hasLoaded && places.length === 0),
    error,
    refetch,
  };
}
