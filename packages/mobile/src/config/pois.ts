// The kinds of stops and of fuel, and the thresholds that apply to them.

import type {
  FuelType,
  ImportPricesApiArg,
  PoiKind,
} from '../services/api.generated';

export type PoiSortOrder = 'detour' | 'price' | 'power';
export type PriceImportKind = ImportPricesApiArg['kind'];

export interface PoiFilters {
  kind: PoiKind;
  sortOrder: PoiSortOrder;
  fuelType: FuelType;
  /** Null allows every connector. */
  connectorType: string | null;
  isFastChargingOnly: boolean;
}

export const POI_KINDS: PoiKind[] = ['fuel', 'ev', 'parking'];

export const SORT_ORDERS: Record<PoiKind, PoiSortOrder[]> = {
  fuel: ['detour', 'price'],
  ev: ['detour', 'power'],
  parking: ['detour', 'price'],
};

export const FUEL_TYPES: FuelType[] = [
  'petrol',
  'petrol_premium',
  'diesel',
  'diesel_premium',
  'lpg',
  'cng',
];

export const MAX_CURRENT_PRICE_AGE_HOURS = 72;
export const FAST_CHARGING_KW = 50;
/** The server refuses a price from farther away. */
export const MAX_STATION_DISTANCE_M = 500;
