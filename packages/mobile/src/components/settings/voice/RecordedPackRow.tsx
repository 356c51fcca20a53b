// A recorded voice pack. Choosing it downloads its clips first.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { convertToMegabytes } from '../../../helpers/units';
import { getVoiceLanguageName } from '../../../helpers/voiceLanguageName';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch } from '../../../hooks/useStore';
import type { VoicePack } from '../../../services/api.generated';
import { chooseRecordedPack } from '../../../store/account/settings/voiceChoices';
import { removeVoicePack } from '../../../store/driving/voiceThunks';
import { icons, palette } from '../../../theme';
import { Icon } from '../../base/Icon';
import { IconBadge } from '../../base/IconBadge';
import { IconButton } from '../../controls/IconButton';
import { RadioRow } from '../../controls/RadioRow';
import { ListRow } from '../../lists/ListRow';

interface RecordedPackRowProps {
  pack: VoicePack;
  isDownloaded: boolean;
  isSelected: boolean;
}

export function RecordedPackRow({
  pack,
  isDownloaded,
  isSelected,
}: RecordedPackRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const choice = useAsyncAction(() => dispatch(chooseRecordedPack(pack)));
  const rowProps = {
    title: pack.name,
    detail: t('settings.voice.recordedDetail', {
      language: getVoiceLanguageName(pack.language),
      megabytes: formatNumber(convertToMegabytes(pack.sizeBytes)),
    }),
    leading: <IconBadge icon={icons.microphone} color={palette.pink} />,
    onPress: choice.run,
  };

  if (isDownloaded) {
    return (
      <RadioRow
        {...rowProps}
        isSelected={isSelected}
        action={
          !isSelected && (
            <IconButton
              variant="secondary"
              icon={icons.trashCan}
              label={t('settings.voice.removePack', { name: pack.name })}
              onPress={() => dispatch(removeVoicePack(pack.id))}
            />
          )
        }
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      trailing={
        choice.isRunning ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primaryText}
          />
        ) : (
          <Icon path={icons.download} color={colors.primaryText} />
        )
      }
    />
  );
}
