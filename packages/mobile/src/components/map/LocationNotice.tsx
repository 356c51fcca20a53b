// Says why there is no position, and how to get one. Renders nothing with a fix.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  requestLocationPermission,
  selectFix,
  selectLocationAccess,
} from '../../store/driving/locationSlice';
import { selectIsGpsLost } from '../../store/driving/selectors';
import { icons } from '../../theme';
import { Notice } from '../feedback/Notice';

export function LocationNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location } = useAdapters();
  const access = useAppSelector(selectLocationAccess);
  const hasFix = useAppSelector(
    state => selectFix(state) !== null && !selectIsGpsLost(state)
  );

  if (hasFix) return null;
  if (access === 'granted') {
    return (
      <Notice icon={icons.crosshairsQuestion} text={t('map.searchingForGps')} />
    );
  }
  const action =
    access === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => location.openSettings(),
        }
      : {
          label: t('map.allowLocation'),
          onPress: () => dispatch(requestLocationPermission()),
        };
  return (
    <Notice
      tone="warning"
      icon={icons.crosshairsOff}
      text={t('map.locationOff')}
      action={action}
    />
  );
}
