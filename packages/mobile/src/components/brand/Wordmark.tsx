// The mark beside the app's name.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { accountSizes } from '../../theme/account';
import { AppText } from '../base/AppText';
import { Logo } from './Logo';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Logo size={accountSizes.logoSmall} />
      <AppText variant="figure">{t('menu.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
