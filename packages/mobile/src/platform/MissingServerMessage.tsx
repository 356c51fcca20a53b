// Replaces the app in a build that has no usable server address. There is no
// store in such a build, so this follows the system's language and appearance.

import { StyleSheet, Text, useColorScheme, View } from 'react-native';
import { Logo } from '../components/brand/Logo';
import { i18n } from '../locales/i18n';
import { darkColors, lightColors, sizes, spacing, typography } from '../theme';
import { getLocale } from './system/locale';

export function MissingServerMessage() {
  const t = i18n.getFixedT(getLocale().languageTag);
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Logo size={sizes.badgeLarge} />
      <Text role="heading" style={[styles.title, { color: colors.text }]}>
        {t('phone.missingServer.title')}
      </Text>
      <Text style={[styles.text, { color: colors.secondaryText }]}>
        {t('phone.missingServer.text')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  title: { ...typography.figure, textAlign: 'center' },
  text: { ...typography.body, textAlign: 'center' },
});
