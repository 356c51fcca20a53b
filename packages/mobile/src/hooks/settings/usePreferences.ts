// The driver's settings, and a function that changes some of them.

import {
  preferencesChanged,
  type PreferencesState,
} from '../../store/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

export function usePreferences(): [
  PreferencesState,
  (changes: Partial<PreferencesState>) => void,
] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return [preferences, changes => dispatch(preferencesChanged(changes))];
}
