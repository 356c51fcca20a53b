// The arrival time, above the time and distance that remain. The duration's
// color indicates the traffic delay.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEtaText } from '../../../hooks/drive/useEtaText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import { selectActiveRoute } from '../../../store/driving/driveSlice';
import {
  selectIsGpsLost,
  selectRemainingDistanceM,
  selectRemainingDurationS,
} from '../../../store/driving/selectors';
import type { RootState } from '../../../store/types';
import { sizes, type Colors } from '../../../theme';
import { driveTypography } from '../../../theme/drive';
import { AppText } from '../../base/AppText';
import { Touchable } from '../../controls/Touchable';

const DELAY_THRESHOLDS_S = { warning: 120, error: 600 };

function selectDurationColor(state: RootState): keyof Colors {
  if (selectIsGpsLost(state)) return 'secondaryText';
  const delayS = selectActiveRoute(state)?.trafficDelayS ?? 0;
  if (delayS >= DELAY_THRESHOLDS_S.error) return 'error';
  return delayS >= DELAY_THRESHOLDS_S.warning ? 'warning' : 'success';
}

interface TripEstimateProps {
  isExpanded: boolean;
  onPress(): void;
}

export function TripEstimate({ isExpanded, onPress }: TripEstimateProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const time = useEtaText();
  const minutes = useAppSelector(state =>
    Math.round(selectRemainingDurationS(state) / 60)
  );
  const distance = useAppSelector(state =>
    formatDistance(selectRemainingDistanceM(state))
  );
  const durationColor = useAppSelector(selectDurationColor);
  const duration = formatDuration(minutes * 60);
  return (
    <Touchable
      aria-label={t('drive.trip.summary', { time, duration, distance })}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.estimate}
    >
      <AppText tabular numberOfLines={1} style={driveTypography.figure}>
        {time}
      </AppText>
      <AppText color="secondaryText" tabular centered>
        <AppText variant="row" color={durationColor} tabular>
          {duration}
        </AppText>
        {` · ${distance}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  estimate: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.driveTouchTarget,
  },
});
