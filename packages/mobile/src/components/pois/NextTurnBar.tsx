// The next maneuver on one line, for a driver who is looking at the list of stops.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveRoute } from '../../store/driving/driveSlice';
import {
  selectManeuverDistanceM,
  selectNextManeuver,
} from '../../store/driving/selectors';
import { iconSizes, radii, shadows, sizes, spacing } from '../../theme';
import { getManeuverShape } from '../../theme/maneuverShapes';
import { AppText } from '../base/AppText';
import { ArrowIcon } from '../drive/maneuver/ArrowIcon';

export function NextTurnBar({ style }: { style: ViewStyle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const step = useAppSelector(selectNextManeuver);
  const route = useAppSelector(selectActiveRoute);
  const distance = useAppSelector(state =>
    formatDistance(selectManeuverDistanceM(state))
  );
  if (!step || !route) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('drive.nextManeuver')}: ${distance}, ${step.instruction}`}
      style={[styles.bar, { backgroundColor: colors.maneuverBanner }, style]}
    >
      <ArrowIcon
        shape={getManeuverShape(step, route.drivingSide)}
        size={iconSizes.xl}
      />
      <AppText variant="sheetTitle" color="onPrimary" tabular>
        {distance}
      </AppText>
      <AppText
        variant="button"
        color="onPrimary"
        numberOfLines={1}
        style={styles.road}
      >
        {step.roadName || step.instruction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.floating,
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.driveTouchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  road: { flex: 1 },
});
