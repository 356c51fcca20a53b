// Closes the screen, from inside a card or a field that replaces the page bar.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { icons, iconSizes } from '../../theme';
import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={icons.chevronLeft}
      iconSize={iconSizes.lg}
      label={t('common.back')}
      variant="plain"
      onPress={() => navigation.goBack()}
    />
  );
}
