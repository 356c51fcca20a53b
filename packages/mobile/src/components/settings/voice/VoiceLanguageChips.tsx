// The voice languages as chips. Choosing one speaks a sample in it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VOICE_LANGUAGES } from '../../../config/voices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseVoiceLanguage } from '../../../store/account/settings/voiceChoices';
import { spacing } from '../../../theme';
import { Chip } from '../../controls/Chip';

export function VoiceLanguageChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const voiceLanguage = useAppSelector(
    state => state.preferences.voiceLanguage
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.voice.language')}
      style={styles.chips}
    >
      {VOICE_LANGUAGES.map(({ tag, name }) => (
        <Chip
          key={tag}
          role="radio"
          label={name}
          isSelected={tag === voiceLanguage}
          onPress={() => dispatch(chooseVoiceLanguage(tag))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
