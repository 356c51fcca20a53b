// A stop's fuel prices, connectors or hourly price, as tiles.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getPriceAgeMs, isPriceOutdated } from '../../helpers/pois/fuelPrices';
import { formatPoiFigure } from '../../helpers/pois/poiText';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { Poi } from '../../services/api.generated';
import { selectPoiFilters } from '../../store/pois/poiFiltersSlice';
import { radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Notice } from '../feedback/Notice';

interface Fact {
  label: string;
  value: string;
  age?: string;
  isOutdated?: boolean;
}

function useFacts(poi: Poi): Fact[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timeMs = useCurrentTime();
  const filters = useAppSelector(selectPoiFilters);
  if (poi.fuelPrices) {
    return poi.fuelPrices.map(price => ({
      label: t(`pois.fuelTypes.${price.fuelType}`),
      value: formatter.formatFuelPrice(price.price, price.currency),
      age: formatter.formatAge(getPriceAgeMs(price, timeMs)),
      isOutdated: isPriceOutdated(price, timeMs),
    }));
  }
  if (poi.connectors) {
    return poi.connectors.map(({ type, kw }) => ({
      label: type,
      value: kw ? t('pois.power', { kw }) : t('pois.unknownFigure.ev'),
    }));
  }
  const value = formatPoiFigure(poi, filters, formatter);
  return value ? [{ label: t('pois.pricePerHour'), value }] : [];
}

export function PoiFacts({ poi }: { poi: Poi }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const facts = useFacts(poi);
  if (facts.length === 0)
    return <Notice text={t(`pois.noFacts.${poi.kind}`)} />;
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value, age, isOutdated }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: colors.surface }]}
        >
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="figure" tabular>
            {value}
          </AppText>
          {age ? (
            <AppText
              variant="detail"
              color={isOutdated ? 'warning' : 'secondaryText'}
            >
              {age}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
});
