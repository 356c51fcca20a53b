// A list row that is one switch: a tap anywhere on it changes the value.

import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { durationsMs, palette, radii, shadows } from '../../theme';
import { accountSizes } from '../../theme/account';
import { ListRow, type ListRowProps } from '../lists/ListRow';

const { switchWidth, switchHeight, switchThumb } = accountSizes;
const THUMB_TRAVEL = switchWidth - switchHeight;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'leading'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  const { system } = useAdapters();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.fast,
        }),
      },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        system.playHaptic('selection');
        onChange(!isOn);
      }}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: isOn ? colors.primary : colors.strongBorder },
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: switchWidth,
    padding: (switchHeight - switchThumb) / 2,
    borderRadius: radii.pill,
  },
  thumb: {
    ...shadows.raised,
    width: switchThumb,
    height: switchThumb,
    borderRadius: radii.pill,
    backgroundColor: palette.white,
  },
});
