// One published voice pack, which a moderator can delete after a confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameLanguage, VOICE_LANGUAGES } from '../../config/voices';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../hooks/useStore';
import {
  useDeleteVoicePackMutation,
  type VoicePack,
} from '../../services/api.generated';
import { toastShown } from '../../store/toastSlice';
import { icons, palette } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { IconButton } from '../controls/IconButton';
import { Dialog } from '../feedback/Dialog';
import { ErrorLine } from '../feedback/ErrorLine';
import { ListRow } from '../lists/ListRow';

/** Rounds up to one decimal, so that a small pack is not shown as 0 MB. */
const convertToMegabytes = (sizeBytes: number): number =>
  Math.ceil(sizeBytes / 100_000) / 10;

export function VoicePackRow({ pack }: { pack: VoicePack }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVoicePack, deletion] = useDeleteVoicePackMutation();
  const language = VOICE_LANGUAGES.find(({ tag }) =>
    isSameLanguage(tag, pack.language)
  );
  const detail = [
    language?.name ?? pack.language,
    t('admin.voicePacks.clips', { count: pack.clips.length }),
    t('admin.voicePacks.size', {
      megabytes: formatNumber(convertToMegabytes(pack.sizeBytes)),
    }),
  ].join(' · ');

  async function deletePack() {
    const { error } = await deleteVoicePack({ packId: pack.id });
    if (error) return;
    setIsConfirming(false);
    dispatch(toastShown(t('admin.voicePacks.deleted')));
  }

  function cancelDeletion() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        title={pack.name}
        detail={detail}
        leading={
          <IconBadge
            icon={icons.microphone}
            color={palette.violet}
            shape="square"
          />
        }
        action={
          <IconButton
            icon={icons.delete}
            variant="plain"
            color="error"
            label={t('admin.voicePacks.delete', { name: pack.name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('admin.voicePacks.deleteTitle', { name: pack.name })}
          text={t('admin.voicePacks.deleteText')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isLoading}
          onConfirm={() => void deletePack()}
          onCancel={cancelDeletion}
        >
          <ErrorLine error={deletion.error} />
        </Dialog>
      )}
    </>
  );
}
