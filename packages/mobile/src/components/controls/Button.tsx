// A labelled button in one of the app's variants.

import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primaryFill', text: 'onPrimary' },
  secondary: { background: 'control', text: 'text' },
  tinted: { background: 'primaryTint', text: 'primaryText' },
  destructive: { background: 'errorTint', text: 'error' },
  link: { background: null, text: 'primaryText' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: string;
  compact?: boolean;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  isLoading,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon path={icon} color={colors[text]} />}
      <AppText
        variant={compact ? 'label' : 'button'}
        color={text}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
