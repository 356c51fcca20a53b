// The installed voices that speak the chosen language, named by their country.

import { useTranslation } from 'react-i18next';
import { useCountries } from '../../../hooks/settings/useCountries';
import { useInstalledVoices } from '../../../hooks/settings/useInstalledVoices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { chooseVoice } from '../../../store/account/settings/voiceChoices';
import { RadioRow } from '../../controls/RadioRow';
import { Notice } from '../../feedback/Notice';
import { ListSection } from '../../lists/ListSection';
import { ListSkeleton } from '../../lists/ListSkeleton';

const COUNTRY_SUBTAG_PATTERN = /\b[A-Z]{2}\b/;

export function AccentList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { voiceLanguage, voiceId } = useAppSelector(state => state.preferences);
  const voices = useInstalledVoices(voiceLanguage);
  const { getCountryName } = useCountries();

  if (!voices) return <ListSkeleton rowCount={2} />;
  if (voices.length === 0)
    return (
      <Notice tone="warning" text={t('settings.voice.noInstalledVoice')} />
    );
  return (
    <ListSection
      title={t('settings.voice.accent')}
      footnote={t('settings.voice.accentNote')}
    >
      <RadioRow
        title={t('settings.automatic')}
        isSelected={!voices.some(voice => voice.id === voiceId)}
        onPress={() => dispatch(chooseVoice({ voiceId: null }))}
      />
      {voices.map(({ id, name, language }) => {
        const country = language.match(COUNTRY_SUBTAG_PATTERN)?.[0];
        return (
          <RadioRow
            key={id}
            title={country ? getCountryName(country) : name}
            detail={country && name}
            isSelected={id === voiceId}
            onPress={() => dispatch(chooseVoice({ voiceId: id }))}
          />
        );
      })}
    </ListSection>
  );
}
