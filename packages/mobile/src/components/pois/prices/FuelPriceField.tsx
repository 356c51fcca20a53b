// The field for one fuel's price, above the last known price and its age.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findFuelPrice,
  getPriceAgeMs,
  isPriceOutdated,
} from '../../../helpers/pois/fuelPrices';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import type { FuelType, Poi } from '../../../services/api.generated';
import { sizes, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { TextField } from '../../controls/TextField';
import { Touchable } from '../../controls/Touchable';

const MAX_TEXT_LENGTH = 11;

interface FuelPriceFieldProps {
  station: Poi;
  fuelType: FuelType;
  text: string;
  error: string | null;
  onChangeText(text: string): void;
}

export function FuelPriceField({
  station,
  fuelType,
  text,
  error,
  onChangeText,
}: FuelPriceFieldProps) {
  const { t } = useTranslation();
  const { formatAge, formatFuelPrice } = useFormatter();
  const timeMs = useCurrentTime();
  const fuel = t(`pois.fuelTypes.${fuelType}`);
  const lastPrice = findFuelPrice(station, fuelType);
  return (
    <View>
      <TextField
        label={fuel}
        value={text}
        placeholder={t('pois.editor.placeholder', {
          currency: station.currency,
        })}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={MAX_TEXT_LENGTH}
        error={error}
        onChangeText={onChangeText}
      />
      <View style={styles.footer}>
        <AppText
          variant="detail"
          color={
            lastPrice && isPriceOutdated(lastPrice, timeMs)
              ? 'warning'
              : 'secondaryText'
          }
          style={styles.lastPrice}
        >
          {lastPrice
            ? `${formatFuelPrice(lastPrice.price, lastPrice.currency)} · ${formatAge(getPriceAgeMs(lastPrice, timeMs))}`
            : t('pois.unknownFigure.fuel')}
        </AppText>
        {lastPrice && (
          <Touchable
            aria-label={`${t('pois.editor.confirm')}: ${fuel}`}
            onPress={() => onChangeText(lastPrice.price)}
            style={styles.confirm}
          >
            <AppText variant="label" color="primaryText">
              {t('pois.editor.confirm')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  lastPrice: { flex: 1 },
  confirm: { alignSelf: 'stretch', justifyContent: 'center' },
});
