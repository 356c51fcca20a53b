// A round button with an icon. The `floating` variant lies on the map.

import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { iconSizes, radii, shadows, sizes, type Colors } from '../../theme';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'surface', icon: 'secondaryText' },
  floating: { background: 'card', icon: 'text' },
  destructive: { background: 'errorTint', icon: 'error' },
  plain: { background: null, icon: 'text' },
  secondary: { background: null, icon: 'secondaryText' },
} as const;

interface IconButtonProps {
  icon: string;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: keyof Colors;
  size?: number;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = VARIANTS[variant].icon,
  size = sizes.touchTarget,
  iconSize = size < sizes.driveTouchTarget ? iconSizes.md : iconSizes.lg,
  disabled,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'floating' && shadows.floating,
        style,
      ]}
    >
      <Icon path={icon} size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
