// The audio app's current item with its transport buttons, or the offer to link
// the app.

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import { useTheme } from '../../../context/ThemeContext';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useNowPlaying } from '../../../hooks/drive/useNowPlaying';
import { useAudioAppLink } from '../../../hooks/settings/useAudioAppLink';
import type { MediaCommand } from '../../../platform/types';
import { icons, palette, sizes, spacing } from '../../../theme';
import { driveSizes } from '../../../theme/drive';
import { AppText } from '../../base/AppText';
import { IconBadge } from '../../base/IconBadge';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';

const COMMAND_ICONS: Record<MediaCommand, string> = {
  previous: icons.skipPrevious,
  play: icons.play,
  pause: icons.pause,
  next: icons.skipNext,
};

export function AudioControls() {
  const { t } = useTranslation();
  const { scope } = useAdapters().mediaControl;
  const { isLinked, lacksAccess, linkApp, openAccessSettings } =
    useAudioAppLink();
  const canControl = isLinked && !lacksAccess;
  const nowPlaying = useNowPlaying(canControl);

  if (!canControl) {
    return (
      <AudioRow
        title={t(`drive.audio.unlinked.${scope}`)}
        detail={t('drive.audio.unlinkedDetail')}
      >
        <Button
          label={t('drive.audio.link')}
          variant="tinted"
          onPress={isLinked ? openAccessSettings : linkApp}
        />
      </AudioRow>
    );
  }
  if (!nowPlaying) {
    return (
      <AudioRow
        title={t('drive.audio.idle')}
        detail={t(`drive.audio.idleDetail.${scope}`)}
      >
        <CommandButton command="play" />
      </AudioRow>
    );
  }
  return (
    <AudioRow
      title={nowPlaying.title ?? t('drive.audio.untitled')}
      detail={nowPlaying.artist}
    >
      <CommandButton command="previous" />
      <CommandButton command={nowPlaying.isPlaying ? 'pause' : 'play'} />
      <CommandButton command="next" />
    </AudioRow>
  );
}

function AudioRow({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: string; detail: string | null }>) {
  const { isCompact } = useDriveLayout();
  return (
    <View style={styles.row}>
      {!isCompact && (
        <View style={styles.artwork}>
          <IconBadge
            icon={icons.music}
            color={palette.violet}
            shape="square"
            size={driveSizes.artwork}
          />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={1}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="secondaryText" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

function CommandButton({ command }: { command: MediaCommand }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mediaControl } = useAdapters();
  const isMain = command === 'play' || command === 'pause';
  return (
    <IconButton
      icon={COMMAND_ICONS[command]}
      label={t(`drive.audio.${command}`)}
      variant="plain"
      color={isMain ? 'background' : 'text'}
      size={sizes.driveTouchTarget}
      style={isMain && { backgroundColor: colors.text }}
      onPress={() => mediaControl.sendCommand(command)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.driveTouchTarget,
  },
  artwork: { marginRight: spacing.md },
  text: { flex: 1 },
});
