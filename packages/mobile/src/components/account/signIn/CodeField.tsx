// One cell per digit of the sign-in code. A single transparent input lies on
// the cells, so that typing, pasting and one-time-code autofill all work.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../config/account';
import { useTheme } from '../../../context/ThemeContext';
import { borderWidths, palette, radii, spacing } from '../../../theme';
import { accountSizes, HIDDEN_INPUT_OPACITY } from '../../../theme/account';
import { AppText } from '../../base/AppText';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

export function CodeField({ code, hasError, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) return colors.error;
    return isFocused && index === code.length ? colors.primary : colors.border;
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                backgroundColor: colors.card,
                borderColor: getBorderColor(index),
              },
            ]}
          >
            <AppText variant="sheetTitle" tabular>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={colorScheme}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: accountSizes.codeCellHeight,
    borderRadius: radii.md,
    borderWidth: borderWidths.thick,
  },
  input: { opacity: HIDDEN_INPUT_OPACITY, color: palette.transparent },
});
