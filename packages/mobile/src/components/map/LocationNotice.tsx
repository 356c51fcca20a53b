// Says why there is no position, and how to get one. Renders nothing with a fix.

import { useTranslation } from 'react-i18next';
import { useLocationPermissionAction } from '../../hooks/useLocationPermissionAction';
import { useAppSelector } from '../../hooks/useStore';
import { selectFix } from '../../store/driving/locationSlice';
import { selectIsGpsLost } from '../../store/driving/selectors';
import { icons } from '../../theme';
import { Notice } from '../feedback/Notice';

export function LocationNotice() {
  const { t } = useTranslation();
  const permissionAction = useLocationPermissionAction();
  const hasFix = useAppSelector(
    state => selectFix(state) !== null && !selectIsGpsLost(state)
  );

  if (hasFix) return null;
  if (!permissionAction) {
    return (
      <Notice icon={icons.crosshairsQuestion} text={t('map.searchingForGps')} />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={icons.crosshairsOff}
      text={t('map.locationOff')}
      action={permissionAction}
    />
  );
}
