// The app's appearance, language and country, and its credits.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountries } from '../../hooks/settings/useCountries';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { icons, palette } from '../../theme';
import { ListSection } from '../lists/ListSection';
import { SettingRow } from './SettingRow';

export function GeneralSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ appearance, language, country }] = usePreferences();
  const { getCountryName } = useCountries();
  return (
    <ListSection title={t('settings.sections.general')}>
      <SettingRow
        icon={icons.circleHalfFull}
        color={palette.violet}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}.name`)}
        onPress={() =>
          navigation.navigate('ChoiceSettings', { setting: 'appearance' })
        }
      />
      <SettingRow
        icon={icons.translate}
        color={palette.blue}
        title={t('settings.language.title')}
        value={t(`settings.language.${language}.name`)}
        onPress={() =>
          navigation.navigate('ChoiceSettings', { setting: 'language' })
        }
      />
      <SettingRow
        icon={icons.earth}
        color={palette.teal}
        title={t('settings.country.title')}
        value={country ? getCountryName(country) : t('settings.automatic')}
        onPress={() => navigation.navigate('CountrySettings')}
      />
      <SettingRow
        icon={icons.information}
        color={palette.slate}
        title={t('settings.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
    </ListSection>
  );
}
