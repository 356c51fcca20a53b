// What guidance speaks, and in which voice, language and accent.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { AccentList } from '../../../components/settings/voice/AccentList';
import { VoiceLanguageChips } from '../../../components/settings/voice/VoiceLanguageChips';
import { VoicePackList } from '../../../components/settings/voice/VoicePackList';
import { usePreferences } from '../../../hooks/settings/usePreferences';
import { useAppDispatch } from '../../../hooks/useStore';
import { previewVoice } from '../../../store/driving/voiceThunks';
import { icons, spacing } from '../../../theme';

const SOUND_MODES = ['on', 'alerts', 'muted'] as const;

export function VoiceSettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [preferences, changePreferences] = usePreferences();
  return (
    <Page
      title={t('settings.voice.title')}
      footer={
        <Button
          icon={icons.playCircle}
          label={t('settings.voice.preview')}
          onPress={() => dispatch(previewVoice({}))}
        />
      }
    >
      <SegmentedControl
        options={SOUND_MODES.map(mode => ({
          value: mode,
          label: t(`settings.voice.soundModes.${mode}`),
        }))}
        value={preferences.soundMode}
        onChange={soundMode => changePreferences({ soundMode })}
      />
      <VoicePackList />
      <ListSection title={t('settings.voice.language')}>
        <View style={styles.languages}>
          <VoiceLanguageChips />
        </View>
      </ListSection>
      <AccentList />
    </Page>
  );
}

const styles = StyleSheet.create({
  languages: { paddingVertical: spacing.md },
});
