// The lanes of the next junction, with the ones to use drawn bright.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DrivingSide, Lane } from '../../../services/api.generated';
import { spacing } from '../../../theme';
import { driveSizes } from '../../../theme/drive';
import { getLaneShape } from '../../../theme/maneuverShapes';
import { ArrowIcon } from './ArrowIcon';

interface LaneArrowsProps {
  lanes: Lane[];
  drivingSide: DrivingSide;
}

export function LaneArrows({ lanes, drivingSide }: LaneArrowsProps) {
  const { t } = useTranslation();
  const positions = lanes
    .flatMap((lane, index) => (lane.valid ? [index + 1] : []))
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('drive.lanes', { positions, total: lanes.length })}
      style={styles.row}
    >
      {lanes.map((lane, index) => (
        <View key={index} style={styles.lane}>
          <ArrowIcon
            shape={getLaneShape(lane, drivingSide)}
            size={driveSizes.laneIcon}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  lane: {
    flexShrink: 1,
    alignItems: 'center',
    width: driveSizes.laneIcon + spacing.xl,
  },
});
