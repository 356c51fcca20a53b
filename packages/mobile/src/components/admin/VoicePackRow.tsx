// One published voice pack, which a moderator can delete after a confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertToMegabytes } from '../../helpers/units';
import { getVoiceLanguageName } from '../../helpers/voiceLanguageName';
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
import { DestructiveDialog } from '../feedback/DestructiveDialog';
import { ListRow } from '../lists/ListRow';

export function VoicePackRow({ pack }: { pack: VoicePack }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVoicePack] = useDeleteVoicePackMutation();
  const detail = [
    getVoiceLanguageName(pack.language),
    t('admin.voicePacks.clips', { count: pack.clips.length }),
    t('admin.voicePacks.size', {
      megabytes: formatNumber(convertToMegabytes(pack.sizeBytes)),
    }),
  ].join(' · ');

  async function deletePack() {
    await deleteVoicePack({ packId: pack.id }).unwrap();
    dispatch(toastShown(t('admin.voicePacks.deleted')));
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
        <DestructiveDialog
          title={t('admin.voicePacks.deleteTitle', { name: pack.name })}
          text={t('admin.voicePacks.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={deletePack}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
