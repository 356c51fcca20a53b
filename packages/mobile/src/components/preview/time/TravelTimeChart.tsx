// Travel time by departure time, as bars. Tapping a bar chooses its departure.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ForecastSample } from '../../../services/api.generated';
import { radii, spacing } from '../../../theme';
import { mapSizes } from '../../../theme/map';
import { AppText } from '../../base/AppText';
import { Touchable } from '../../controls/Touchable';

interface TravelTimeChartProps {
  samples: ForecastSample[];
  selectedSample: ForecastSample;
  onChoose(sample: ForecastSample): void;
}

export function TravelTimeChart({
  samples,
  selectedSample,
  onChoose,
}: TravelTimeChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration, formatTime } = useFormatter();
  const longestS = Math.max(1, ...samples.map(({ durationS }) => durationS));
  const selectedIndex = samples.indexOf(selectedSample);

  return (
    <View
      role="radiogroup"
      aria-label={t('preview.chartTitle')}
      style={styles.chart}
    >
      {samples.map((sample, index) => {
        const isSelected = index === selectedIndex;
        const textColor = isSelected ? 'primaryText' : 'secondaryText';
        const time = formatTime(sample.departAt);
        // A time is wider than a bar, so every second bar has one.
        const showsTime = (index - selectedIndex) % 2 === 0;
        const barStyle = {
          height: (mapSizes.chartBarHeight * sample.durationS) / longestS,
          backgroundColor: colors[isSelected ? 'primary' : 'routeAlternative'],
        };
        return (
          <Touchable
            key={sample.departAt}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('preview.chartBar', {
              time,
              duration: formatDuration(sample.durationS),
            })}
            onPress={() => onChoose(sample)}
            style={styles.column}
          >
            <AppText variant="badge" color={textColor} tabular>
              {Math.round(sample.durationS / 60)}
            </AppText>
            <View style={[styles.bar, barStyle]} />
            <AppText
              variant="badge"
              color={textColor}
              centered
              style={styles.time}
            >
              {showsTime ? time : ' '}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  time: { width: '200%' },
});
