// The settings for the audio app and the car's display.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { icons, palette } from '../../theme';
import { SwitchRow } from '../controls/SwitchRow';
import { ListSection } from '../lists/ListSection';
import { SettingIcon, SettingRow } from './SettingRow';

export function ConnectionsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preferences, changePreferences] = usePreferences();
  const linkStatus = preferences.isAudioAppLinked ? 'linked' : 'unlinked';
  return (
    <ListSection title={t('settings.sections.connections')}>
      <SettingRow
        icon={icons.music}
        color={palette.pink}
        title={t('settings.audioApp.title')}
        value={t(`settings.audioApp.${linkStatus}.summary`)}
        onPress={() => navigation.navigate('AudioAppSettings')}
      />
      <SwitchRow
        title={t('settings.carDisplay')}
        leading={<SettingIcon icon={icons.carConnected} color={palette.teal} />}
        isOn={preferences.carDisplay}
        onChange={carDisplay => changePreferences({ carDisplay })}
      />
    </ListSection>
  );
}
