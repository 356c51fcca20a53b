// Text in one of the theme's styles and colors.

import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  MAX_FONT_SCALE,
  typography,
  type Colors,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  centered?: boolean;
  /** Gives digits one width, so that a changing figure does not shift. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
