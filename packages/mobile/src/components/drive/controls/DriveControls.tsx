// The speedometer and the buttons that float on the map, within a thumb's reach.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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
  return (
    <>
      <View style={[styles.column, styles.leftColumn, edges]}>
        {!isFollowing && (
          <Animated.View entering={FadeIn}>
            <Button
              label={t('drive.recenter')}
              icon={icons.navigation}
              onPress={onRecenter}
              style={styles.recenter}
            />
          </Animated.View>
        )}
        <Speedometer />
      </View>
      <View style={[styles.column, styles.rightColumn, edges]}>
        <View style={styles.roundButtons}>
          <SoundButton />
          <IconButton
            icon={icons.music}
            label={t('drive.audio.title')}
            variant="floating"
            color={isAudioShown ? 'primaryText' : 'text'}
            size={sizes.driveTouchTarget}
            onPress={onToggleAudio}
          />
        </View>
        <ReportButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
  leftColumn: { alignItems: 'flex-start' },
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
