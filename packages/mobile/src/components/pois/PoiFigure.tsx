// The price or power at the end of a stop's row, above its caption.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findFuelPrice,
  getPriceAgeMs,
  isPriceOutdated,
} from '../../helpers/pois/fuelPrices';
import { formatPoiFigure } from '../../helpers/pois/poiText';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { Poi } from '../../services/api.generated';
import { selectPoiFilters } from '../../store/pois/poiFiltersSlice';
import { selectPriceUpdateBlocker } from '../../store/pois/priceUpdates';
import { fonts } from '../../theme';
import { AppText } from '../base/AppText';

export function PoiFigure({ poi, timeMs }: { poi: Poi; timeMs: number }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const filters = useAppSelector(selectPoiFilters);
  const canAddPrice = useAppSelector(
    state => poi.kind === 'fuel' && !selectPriceUpdateBlocker(state, poi)
  );
  const figure = formatPoiFigure(poi, filters, formatter);
  const fuelPrice = findFuelPrice(poi, filters.fuelType);
  const isOutdated = fuelPrice && isPriceOutdated(fuelPrice, timeMs);

  function getCaption(): string | null {
    if (figure === null) return t(`pois.unknownFigure.${poi.kind}`);
    if (isOutdated) return t('pois.outdated');
    if (fuelPrice) return formatter.formatAge(getPriceAgeMs(fuelPrice, timeMs));
    return Number(poi.pricePerHour) > 0 ? t('pois.perHour') : null;
  }

  const caption = getCaption();
  return (
    <View style={styles.column}>
      {figure !== null && (
        <AppText variant="button" tabular style={styles.figure}>
          {figure}
        </AppText>
      )}
      {figure === null && canAddPrice && (
        <AppText variant="row" color="primaryText">
          {t('pois.addPrice')}
        </AppText>
      )}
      {caption !== null && (
        <AppText
          variant="detail"
          color={isOutdated ? 'warning' : 'secondaryText'}
          style={styles.caption}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', maxWidth: '40%' },
  figure: { fontFamily: fonts.bold },
  caption: { textAlign: 'right' },
});
