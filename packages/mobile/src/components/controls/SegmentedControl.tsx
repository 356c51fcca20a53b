// Selects one of a few options that lie side by side.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { iconSizes, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && [
                shadows.raised,
                { backgroundColor: colors.selectedSegment },
              ],
            ]}
          >
            {option.icon && (
              <Icon
                path={option.icon}
                size={iconSizes.sm}
                color={colors[color]}
              />
            )}
            <AppText
              variant="label"
              color={color}
              centered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.md + spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
