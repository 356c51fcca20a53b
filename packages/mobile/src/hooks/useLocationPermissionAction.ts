// The button that leads to the location permission: the system's prompt, or
// after a denial the system's settings.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import {
  requestLocationPermission,
  selectLocationAccess,
} from '../store/driving/locationSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Null while the app has access to the location. */
export function useLocationPermissionAction(): {
  label: string;
  onPress(): void;
} | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useAdapters();
  const access = useAppSelector(selectLocationAccess);

  if (access === 'granted') return null;
  return access === 'denied'
    ? {
        label: t('common.openSettings'),
        onPress: () => location.openSettings(),
      }
    : {
        label: t('common.allowLocation'),
        onPress: () => void dispatch(requestLocationPermission()),
      };
}
