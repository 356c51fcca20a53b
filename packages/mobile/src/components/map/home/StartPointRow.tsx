// The manual start point that replaces a missing position. Hidden with a fix.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useStore';
import {
  selectHasFix,
  selectManualPosition,
} from '../../../store/driving/locationSlice';
import { icons } from '../../../theme';
import { IconBadge } from '../../base/IconBadge';
import { ListRow } from '../../lists/ListRow';

export function StartPointRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFix = useAppSelector(selectHasFix);
  const startPoint = useAppSelector(selectManualPosition);
  if (hasFix) return null;
  return (
    <ListRow
      hasChevron
      leading={<IconBadge icon={icons.mapMarkerRadius} />}
      title={
        startPoint
          ? t('map.startingFrom', { name: startPoint.name })
          : t('map.setStartPoint')
      }
      detail={t('map.startPointHint')}
      onPress={() => navigation.navigate('Search', { purpose: 'origin' })}
    />
  );
}
