// The planned ETA for a time, and how it compares with nearby departures.

import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findNearestSample,
  getSampleTimeMs,
  listSamplesAround,
} from '../../../helpers/planning/forecastSamples';
import { type PlannedTime } from '../../../helpers/planning/plannedTime';
import { useRouteRequest } from '../../../hooks/planning/useRouteRequest';
import { useFormatter } from '../../../hooks/useFormatter';
import { useForecastRouteQuery } from '../../../services/api.generated';
import { opacities, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { FigureRow } from '../../base/FigureRow';
import { ErrorLine } from '../../feedback/ErrorLine';
import { Notice } from '../../feedback/Notice';
import { ListSkeleton } from '../../lists/ListSkeleton';
import { TravelTimeChart } from './TravelTimeChart';

/** More bars would be too narrow to tap. */
const BAR_COUNT = 7;

interface ForecastPanelProps {
  plannedTime: PlannedTime;
  onChangeTime(timeMs: number): void;
}

export function ForecastPanel({
  plannedTime,
  onChangeTime,
}: ForecastPanelProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const routeRequest = useRouteRequest({ plannedTime });
  const { data, error, isFetching, refetch } = useForecastRouteQuery(
    routeRequest ? { routeRequest } : skipToken
  );

  if (!routeRequest) return null;
  if (error) return <ErrorLine error={error} onRetry={refetch} />;
  if (!data) return <ListSkeleton />;

  const sample = findNearestSample(data.samples, plannedTime);
  const figures = [
    {
      caption: t('preview.figures.leave'),
      value: formatTime(getSampleTimeMs(sample, 'departAt')),
    },
    {
      caption: t('preview.figures.drive'),
      value: formatDuration(sample.durationS),
    },
    {
      caption: t('preview.figures.arrive'),
      value: formatTime(getSampleTimeMs(sample, 'arriveBy')),
    },
  ];
  return (
    <View style={[styles.panel, isFetching && styles.outdated]}>
      <View role="status">
        <FigureRow figures={figures} />
      </View>
      {data.hasTrafficHistory ? (
        <>
          <AppText role="heading" variant="section" color="secondaryText">
            {t('preview.chartTitle')}
          </AppText>
          <TravelTimeChart
            samples={listSamplesAround(data.samples, sample, BAR_COUNT)}
            selectedSample={sample}
            onChoose={chosen =>
              onChangeTime(getSampleTimeMs(chosen, plannedTime.kind))
            }
          />
        </>
      ) : (
        <Notice text={t('preview.warnings.no_traffic_history')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  outdated: { opacity: opacities.pressed },
});
