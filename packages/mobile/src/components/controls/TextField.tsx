// A text input with its label above it and its error below it.

import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  borderWidths,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { AppText } from '../base/AppText';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, style, ...props }: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.error : validBorderColor,
          },
          style,
        ]}
        {...props}
      />
      {error ? (
        <AppText role="alert" variant="detail" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.button.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: borderWidths.thick,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
