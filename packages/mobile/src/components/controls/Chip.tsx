// A pill that turns one option on or off, or selects one of several.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { borderWidths, iconSizes, radii, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: string;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps) {
  const { colors } = useTheme();
  const textColor = isSelected ? 'primaryText' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.strongBorder };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && (
          <Icon path={icon} size={iconSizes.sm} color={colors[textColor]} />
        )}
        <AppText variant="label" color={textColor} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
  },
});
