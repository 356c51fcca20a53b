// Pulsing placeholder rows while a list loads.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, opacities, radii, sizes, spacing } from '../../theme';

export function ListSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.control };
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(opacities.disabled, { duration: durationsMs.slow }),
        -1,
        true
      )
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.detail, fill]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  circle: {
    width: sizes.badgeMedium,
    height: sizes.badgeMedium,
    borderRadius: radii.pill,
  },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '65%', height: spacing.lg, borderRadius: radii.sm },
  detail: { width: '40%', height: spacing.md, borderRadius: radii.sm },
});
