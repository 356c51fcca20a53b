// An icon on a colored circle or rounded square. Without `color` it is tinted.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { palette, sizes } from '../../theme';
import { Icon } from './Icon';

const ICON_RATIO = 0.56;
const SQUARE_RADIUS_RATIO = 0.26;

interface IconBadgeProps {
  icon: string;
  color?: string;
  iconColor?: string;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconBadge({
  icon,
  color,
  iconColor,
  size = sizes.badgeMedium,
  shape = 'circle',
}: IconBadgeProps) {
  const { colors } = useTheme();
  const borderRadius =
    shape === 'circle' ? size / 2 : size * SQUARE_RADIUS_RATIO;
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: color ?? colors.primaryTint,
        },
      ]}
    >
      <Icon
        path={icon}
        size={Math.round(size * ICON_RATIO)}
        color={iconColor ?? (color ? palette.white : colors.primaryText)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
