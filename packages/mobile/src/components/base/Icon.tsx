// Draws one of the theme's icons. It is decorative: its control has the label.

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { iconSizes } from '../../theme';

interface IconProps {
  path: string;
  size?: number;
  color?: string;
}

export function Icon({ path, size = iconSizes.md, color }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={color ?? colors.text} />
      </Svg>
    </View>
  );
}
