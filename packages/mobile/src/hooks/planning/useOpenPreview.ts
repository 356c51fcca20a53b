// Starts a plan to a place and opens Route Preview.

import { useNavigation } from '@react-navigation/native';
import type { SearchResult } from '../../services/api.generated';
import { destinationChosen } from '../../store/planning/planSlice';
import { useAppDispatch } from '../useStore';

export function useOpenPreview(): (place: SearchResult) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return place => {
    dispatch(destinationChosen(place));
    navigation.navigate('RoutePreview');
  };
}
