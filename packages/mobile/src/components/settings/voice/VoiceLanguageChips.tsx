// The voice languages as chips. Choosing one speaks a sample in it.

import { useTranslation } from 'react-i18next';
import { VOICE_LANGUAGES } from '../../../config/voices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseVoiceLanguage } from '../../../store/account/settings/voiceChoices';
import { RadioChips } from '../../controls/RadioChips';

export function VoiceLanguageChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const voiceLanguage = useAppSelector(
    state => state.preferences.voiceLanguage
  );
  return (
    <RadioChips
      label={t('settings.voice.language')}
      options={VOICE_LANGUAGES.map(option => ({
        value: option.tag,
        label: option.name,
      }))}
      value={voiceLanguage}
      onChange={tag => dispatch(chooseVoiceLanguage(tag))}
    />
  );
}
