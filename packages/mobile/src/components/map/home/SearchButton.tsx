// "Where to?": looks like a search field and opens Search.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { fonts, icons, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Icon } from '../../base/Icon';
import { Touchable } from '../../controls/Touchable';

export function SearchButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search', { purpose: 'destination' })}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <Icon path={icons.magnify} />
      <AppText variant="button" color="secondaryText" style={styles.label}>
        {t('map.whereTo')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
  },
  label: { fontFamily: fonts.medium },
});
