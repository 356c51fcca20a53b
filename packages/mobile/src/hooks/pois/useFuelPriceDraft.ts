// The prices that a driver has typed for a station, their errors, and saving.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FUEL_TYPES } from '../../config/pois';
import { parsePriceInput } from '../../helpers/pois/fuelPrices';
import { pickPosition } from '../../helpers/positions';
import {
  useUpdateFuelPricesMutation,
  type FuelType,
  type Poi,
} from '../../services/api.generated';
import { isApiError } from '../../services/apiError';
import { selectFix } from '../../store/driving/locationSlice';
import { useAppStore } from '../useStore';

export function useFuelPriceDraft(station: Poi) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [texts, setTexts] = useState<Partial<Record<FuelType, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [updateFuelPrices, { error, isLoading, reset }] =
    useUpdateFuelPricesMutation();

  const getText = (fuelType: FuelType) => texts[fuelType] ?? '';
  const enteredTypes = FUEL_TYPES.filter(type => getText(type).trim() !== '');
  const invalidTypes = enteredTypes.filter(
    type => parsePriceInput(getText(type)) === null
  );
  const refusedTypes =
    isApiError(error) && error.code === 'price_implausible'
      ? error.details.map(({ location }) => location)
      : [];

  return {
    hasChanges: enteredTypes.length > 0,
    isSaving: isLoading,
    /** A failure that belongs to no field. */
    saveError: refusedTypes.length > 0 ? undefined : error,
    getText,

    setText(fuelType: FuelType, text: string) {
      setTexts({ ...texts, [fuelType]: text });
      if (error) reset();
    },

    getFieldError(fuelType: FuelType): string | null {
      if (hasSubmitted && invalidTypes.includes(fuelType))
        return t('pois.editor.invalid');
      return refusedTypes.includes(fuelType)
        ? t('errors.price_implausible')
        : null;
    },

    /** Resolves with whether the server accepted the prices. */
    async savePrices(): Promise<boolean> {
      setHasSubmitted(true);
      const fix = selectFix(store.getState());
      if (!fix || invalidTypes.length > 0) return false;
      const prices = enteredTypes.map(fuelType => ({
        fuelType,
        price: parsePriceInput(getText(fuelType))!,
      }));
      const result = await updateFuelPrices({
        poiId: station.id,
        fuelPriceUpdate: { position: pickPosition(fix), prices },
      });
      return !result.error;
    },
  };
}
