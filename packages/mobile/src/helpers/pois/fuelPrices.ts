// Finds a station's prices, judges their age and reads a typed one.

import { FUEL_TYPES, MAX_CURRENT_PRICE_AGE_HOURS } from '../../config/pois';
import type { FuelPrice, FuelType, Poi } from '../../services/api.generated';
import { HOUR_MS } from '../units';

export const findFuelPrice = (
  station: Poi,
  fuelType: FuelType
): FuelPrice | undefined =>
  station.fuelPrices?.find(price => price.fuelType === fuelType);

/** Petrol, diesel and every other fuel that `station` has a price for. */
export const listSoldFuelTypes = (station: Poi): FuelType[] =>
  FUEL_TYPES.filter(
    type =>
      type === 'petrol' || type === 'diesel' || findFuelPrice(station, type)
  );

export const getPriceAgeMs = (price: FuelPrice, timeMs: number): number =>
  timeMs - Date.parse(price.updatedAt);

export const isPriceOutdated = (price: FuelPrice, timeMs: number): boolean =>
  getPriceAgeMs(price, timeMs) > MAX_CURRENT_PRICE_AGE_HOURS * HOUR_MS;

/** Accepts either decimal separator. Returns null unless `text` is a price. */
export function parsePriceInput(text: string): string | null {
  const price = text.trim().replace(',', '.');
  return /^\d{0,7}(\.\d{0,3})?$/.test(price) && Number(price) > 0
    ? price
    : null;
}
