// Sets the plan's origin back to the driver's position. Hidden without a fix.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectHasFix } from '../../store/driving/locationSlice';
import { originChosen } from '../../store/planning/planSlice';
import { icons } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { ListRow } from '../lists/ListRow';

export function CurrentLocationRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasFix = useAppSelector(selectHasFix);
  if (!hasFix) return null;
  return (
    <ListRow
      leading={<IconBadge icon={icons.crosshairsGps} />}
      title={t('preview.yourLocation')}
      onPress={() => {
        dispatch(originChosen(null));
        navigation.goBack();
      }}
    />
  );
}
