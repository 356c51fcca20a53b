// The Search screen's text input, with its back and clear buttons.

import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  fonts,
  icons,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { BackButton } from '../controls/BackButton';
import { IconButton } from '../controls/IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  text: string;
  placeholder: string;
  isBusy: boolean;
  onChangeText(text: string): void;
}

export function SearchField({
  text,
  placeholder,
  isBusy,
  onChangeText,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <BackButton />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.label')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
      />
      {isBusy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.secondaryText}
          style={styles.spinner}
        />
      )}
      {text !== '' && !isBusy && (
        <IconButton
          icon={icons.closeCircle}
          label={t('search.clear')}
          variant="secondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
    fontFamily: fonts.medium,
    fontSize: typography.button.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  spinner: { width: sizes.touchTarget },
});
