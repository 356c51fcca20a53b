// A short status label on a tinted background.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { iconSizes, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  neutral: { background: 'control', text: 'text' },
  primary: { background: 'primaryTint', text: 'primaryText' },
  success: { background: 'successTint', text: 'success' },
  warning: { background: 'warningTint', text: 'warning' },
  error: { background: 'errorTint', text: 'error' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: string;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { background, text } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon path={icon} size={iconSizes.xs} color={colors[text]} />}
      <AppText variant="badge" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
