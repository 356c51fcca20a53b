// A whole number between a minus and a plus button.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { icons, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  value: number;
  minimum: number;
  maximum: number;
  valueText: string;
  onChange(value: number): void;
}

export function Stepper({
  value,
  minimum,
  maximum,
  valueText,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(valueText);
  const buttonProps = {
    color: 'primaryText',
    size: sizes.driveTouchTarget,
    style: { backgroundColor: colors.primaryTint },
  } as const;
  return (
    <View style={styles.stepper}>
      <IconButton
        {...buttonProps}
        icon={icons.minus}
        label={t('settings.decrease')}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="sheetTitle" centered tabular style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        {...buttonProps}
        icon={icons.plus}
        label={t('settings.increase')}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  value: { flex: 1 },
});
