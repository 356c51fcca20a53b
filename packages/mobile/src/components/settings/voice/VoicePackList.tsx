// The standard voice, the character voices and the server's recorded packs.

import { useTranslation } from 'react-i18next';
import {
  CHARACTER_VOICES,
  STANDARD_VOICE_PACK_ID,
  type CharacterId,
} from '../../../config/voices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useListVoicePacksQuery } from '../../../services/api.generated';
import { chooseVoice } from '../../../store/account/settings/voiceChoices';
import { selectDownloadedVoicePacks } from '../../../store/driving/voicePacksSlice';
import { icons, palette } from '../../../theme';
import { IconBadge } from '../../base/IconBadge';
import { RadioRow } from '../../controls/RadioRow';
import { ErrorLine } from '../../feedback/ErrorLine';
import { ListSection } from '../../lists/ListSection';
import { RecordedPackRow } from './RecordedPackRow';

const CHARACTER_BADGES: Record<CharacterId, { icon: string; color: string }> = {
  captain: { icon: icons.shipWheel, color: palette.teal },
  robot: { icon: icons.robotHappy, color: palette.violet },
};

export function VoicePackList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const voicePackId = useAppSelector(state => state.preferences.voicePackId);
  const downloadedPacks = useAppSelector(selectDownloadedVoicePacks);
  const { data, error, refetch } = useListVoicePacksQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const serverPacks = data?.voicePacks ?? [];
  const recordedPacks = [
    ...serverPacks,
    ...Object.values(downloadedPacks).filter(
      pack => !serverPacks.some(({ id }) => id === pack.id)
    ),
  ];
  // A pack chosen on another phone speaks as standard until it is downloaded.
  const isStandard =
    !(voicePackId in downloadedPacks) &&
    !CHARACTER_VOICES.some(({ id }) => id === voicePackId);

  return (
    <>
      <ListSection title={t('settings.voice.pack')}>
        <RadioRow
          title={t('settings.voice.standard')}
          detail={t('settings.voice.standardDetail')}
          leading={<IconBadge icon={icons.accountVoice} color={palette.blue} />}
          isSelected={isStandard}
          onPress={() =>
            dispatch(chooseVoice({ voicePackId: STANDARD_VOICE_PACK_ID }))
          }
        />
        {CHARACTER_VOICES.map(({ id }) => (
          <RadioRow
            key={id}
            title={t(`drive.characters.${id}.name`)}
            detail={t(`drive.characters.${id}.description`)}
            leading={<IconBadge {...CHARACTER_BADGES[id]} />}
            isSelected={id === voicePackId}
            onPress={() => dispatch(chooseVoice({ voicePackId: id }))}
          />
        ))}
        {recordedPacks.map(pack => (
          <RecordedPackRow
            key={pack.id}
            pack={pack}
            isDownloaded={pack.id in downloadedPacks}
            isSelected={pack.id === voicePackId}
          />
        ))}
      </ListSection>
      <ErrorLine error={error} onRetry={refetch} />
    </>
  );
}
