// A tinted line of information with an optional action.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { icons, iconSizes, radii, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

const TONES = {
  info: {
    background: 'primaryTint',
    accent: 'primaryText',
    icon: icons.information,
  },
  warning: { background: 'warningTint', accent: 'warning', icon: icons.alert },
  error: { background: 'errorTint', accent: 'error', icon: icons.alertCircle },
} as const;

interface NoticeProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: string;
  action?: { label: string; onPress(): void };
}

export function Notice({
  text,
  tone = 'info',
  icon = TONES[tone].icon,
  action,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, accent } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon path={icon} size={iconSizes.sm} color={colors[accent]} />
      <AppText variant="detail" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={accent} centered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
