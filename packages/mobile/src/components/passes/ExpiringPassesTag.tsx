// Counts the passes that expire soon. It renders nothing when there are none.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { computePassStatus } from '../../helpers/passes/passExpiry';
import { useToday } from '../../hooks/account/useToday';
import { useAppSelector } from '../../hooks/useStore';
import { selectPasses } from '../../store/account/passes/passesSlice';
import { Tag } from '../base/Tag';

export function ExpiringPassesTag() {
  const { t } = useTranslation();
  const today = useToday();
  const passes = useAppSelector(selectPasses) ?? [];
  const count = passes.filter(
    pass => computePassStatus(pass.validUntil, today) === 'expiring'
  ).length;
  if (count === 0) return null;
  return (
    <View>
      <Tag tone="warning" label={t('menu.expiringPasses', { count })} />
    </View>
  );
}
