// The speedometer and the buttons that float on the map, within a thumb's reach.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { icons, radii, shadows, sizes, spacing } from '../../../theme';
import { reportSizes } from '../../../theme/reports';
import { Button } from '../../controls/Button';
import { IconButton } from '../../controls/IconButton';
import { ReportButton } from '../../reports/ReportButton';
import { Speedometer } from '../Speedometer';
import { SoundButton } from './SoundButton';

interface DriveControlsProps {
  edges: Pick<ViewStyle, 'left' | 'right' | 'bottom'>;
  isFollowing: boolean;
  isAudioShown: boolean;
  onRecenter(): void;
  onToggleAudio(): void;
}

export function DriveControls({
  edges,
  isFollowing,
  isAudioShown,
  onRecenter,
  onToggleAudio,
}: DriveControlsProps) {
  const { t } = useTranslation();
  const { hasAudioButton, isCompact } = useDriveLayout();
  return (
    <>
      <View style={[styles.group, styles.bottomRow, edges]}>
        <Speedometer />
        {!isFollowing && (
          <Animated.View entering={FadeIn} style={styles.recenterArea}>
            <Button
              label={t('drive.recenter')}
              icon={isCompact ? undefined : icons.navigation}
              compact={isCompact}
              onPress={onRecenter}
              style={styles.recenter}
            />
          </Animated.View>
        )}
      </View>
      <View style={[styles.group, styles.rightColumn, edges]}>
        <View style={styles.roundButtons}>
          <SoundButton />
          {hasAudioButton && (
            <IconButton
              icon={icons.music}
              label={t('drive.audio.title')}
              variant="floating"
              color={isAudioShown ? 'primaryText' : 'text'}
              size={sizes.driveTouchTarget}
              onPress={onToggleAudio}
            />
          )}
        </View>
        <ReportButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: reportSizes.button + spacing.sm,
  },
  recenterArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: reportSizes.button,
    pointerEvents: 'box-none',
  },
  rightColumn: { alignItems: 'flex-end' },
  roundButtons: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: (reportSizes.button - sizes.driveTouchTarget) / 2,
    pointerEvents: 'box-none',
  },
  recenter: {
    ...shadows.floating,
    minHeight: sizes.driveTouchTarget,
    borderRadius: radii.pill,
  },
});
