// A bar that empties with a countdown; under reduced motion, in steps.

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { SECOND_MS } from '../../helpers/units';
import { radii } from '../../theme';
import { reportSizes } from '../../theme/reports';

interface CountdownBarProps {
  remainingS: number;
  durationS: number;
}

export function CountdownBar({ remainingS, durationS }: CountdownBarProps) {
  const { colors } = useTheme();
  const remainingRatio = useSharedValue(1);
  useEffect(() => {
    remainingRatio.set(
      withTiming(Math.max(0, remainingS - 1) / durationS, {
        duration: SECOND_MS,
        easing: Easing.linear,
      })
    );
  }, [durationS, remainingRatio, remainingS]);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingRatio.get() }],
  }));

  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.primary }, scaleStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: reportSizes.countdownBar,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
