// Opens Search to choose a place to save, after sign-in for a guest.

import { useNavigation } from '@react-navigation/native';
import type { PlaceKind } from '../../services/api.generated';
import { useRequireSignIn } from './useRequireSignIn';

export function useAddSavedPlace(): (kind: PlaceKind) => void {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return kind =>
    requireSignIn('place', () =>
      navigation.navigate('Search', { purpose: 'savedPlace', kind })
    );
}
