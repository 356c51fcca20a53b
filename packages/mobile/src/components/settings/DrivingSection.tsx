// The settings that change what a driver sees and hears on the road.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { describeSpeedOffset } from '../../helpers/describeSpeedOffset';
import { getVoiceLanguageName } from '../../helpers/voiceLanguageName';
import { usePreferences } from '../../hooks/settings/usePreferences';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectAllowedReportTypes,
  selectFeatures,
  selectIsAlertEnabled,
} from '../../store/alerts/selectors';
import { icons, palette } from '../../theme';
import { SwitchRow } from '../controls/SwitchRow';
import { ListSection } from '../lists/ListSection';
import { SettingIcon, SettingRow } from './SettingRow';

export function DrivingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [preferences, changePreferences] = usePreferences();
  const features = useAppSelector(selectFeatures);
  const allowedTypes = useAppSelector(selectAllowedReportTypes);
  const isAlertEnabled = useAppSelector(selectIsAlertEnabled);
  return (
    <ListSection title={t('settings.sections.driving')}>
      <SettingRow
        icon={icons.accountVoice}
        color={palette.blue}
        title={t('settings.voice.title')}
        value={
          preferences.soundMode === 'on'
            ? getVoiceLanguageName(preferences.voiceLanguage)
            : t(`settings.voice.soundModes.${preferences.soundMode}`)
        }
        onPress={() => navigation.navigate('VoiceSettings')}
      />
      <SettingRow
        icon={icons.bellRing}
        color={palette.orange}
        title={t('settings.alerts.title')}
        value={t('settings.alerts.summary', {
          enabled: allowedTypes.filter(isAlertEnabled).length,
          total: allowedTypes.length,
        })}
        onPress={() => navigation.navigate('AlertSettings')}
      />
      {features.cameraAlerts && (
        <SwitchRow
          title={t('settings.cameraAlerts')}
          leading={<SettingIcon icon={icons.cctv} color={palette.violet} />}
          isOn={preferences.cameraAlerts}
          onChange={cameraAlerts => changePreferences({ cameraAlerts })}
        />
      )}
      <SettingRow
        icon={icons.speedometer}
        color={palette.red}
        title={t('settings.speedWarning.title')}
        value={describeSpeedOffset(preferences.speedOffsetPct)}
        onPress={() => navigation.navigate('SpeedWarningSettings')}
      />
      <SettingRow
        icon={icons.ruler}
        color={palette.slate}
        title={t('settings.units.title')}
        value={t(`settings.units.${preferences.units}.name`)}
        onPress={() =>
          navigation.navigate('ChoiceSettings', { setting: 'units' })
        }
      />
    </ListSection>
  );
}
