// For three common limits, the speed above which the warning shows.

import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectFeatures } from '../../store/alerts/selectors';
import { sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { LimitSign } from '../drive/LimitSign';

const EXAMPLE_LIMITS = { metric: [50, 80, 110], imperial: [30, 50, 70] };

export function SpeedThresholdExamples({ offsetPct }: { offsetPct: number }) {
  const { units, speedUnit, formatNumber } = useFormatter();
  const { country } = useAppSelector(selectFeatures);
  return (
    <View style={styles.examples}>
      {EXAMPLE_LIMITS[units].map(limit => (
        <View key={limit} accessible style={styles.example}>
          <LimitSign
            limit={{ value: limit, unit: units === 'imperial' ? 'mph' : 'kph' }}
            country={country ?? ''}
            units={units}
            size={sizes.badgeLarge}
          />
          <View>
            <AppText variant="figure" color="error" centered tabular>
              {formatNumber((limit * (100 + offsetPct)) / 100)}
            </AppText>
            <AppText variant="detail" color="secondaryText" centered>
              {speedUnit}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', paddingVertical: spacing.lg },
  example: { flex: 1, alignItems: 'center', gap: spacing.md },
});
