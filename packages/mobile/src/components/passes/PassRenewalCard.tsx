// Extends a saved pass by one of the usual periods.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { computeRenewedExpiry } from '../../helpers/passes/passExpiry';
import { useToday } from '../../hooks/account/useToday';
import { radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { RadioChips } from '../controls/RadioChips';
import { PassStatusTag } from './PassStatusTag';

const RENEWAL_PERIODS = [
  { name: 'tenDays', period: { days: 10 } },
  { name: 'month', period: { months: 1 } },
  { name: 'year', period: { months: 12 } },
] as const;

interface PassRenewalCardProps {
  savedExpiry: string;
  value: string | null;
  onChange(validUntil: string): void;
}

export function PassRenewalCard({
  savedExpiry,
  value,
  onChange,
}: PassRenewalCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View style={styles.heading}>
        <AppText variant="row">{t('passes.editor.renew')}</AppText>
        <PassStatusTag validUntil={value} today={today} />
      </View>
      <RadioChips
        label={t('passes.editor.renew')}
        options={RENEWAL_PERIODS.map(({ name, period }) => ({
          value: computeRenewedExpiry(savedExpiry, today, period),
          label: t(`passes.editor.periods.${name}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
