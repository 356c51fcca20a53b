// Warns that traffic and alerts are not updating. Renders nothing while they are.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsTrafficLive } from '../../store/alerts/selectors';
import { icons, iconSizes, radii, shadows, spacing } from '../../theme';
import { reportSizes } from '../../theme/reports';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

export function TrafficNotLivePill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLive = useAppSelector(selectIsTrafficLive);
  const text = t('reports.trafficNotLive');
  useAnnouncement(isLive ? null : text);
  if (isLive) return null;
  return (
    <Animated.View
      role="status"
      entering={FadeIn}
      style={[styles.pill, { backgroundColor: colors.warningTint }]}
    >
      <Icon path={icons.cloudOff} size={iconSizes.sm} color={colors.warning} />
      <AppText variant="label" color="warning">
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: reportSizes.pillHeight,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
