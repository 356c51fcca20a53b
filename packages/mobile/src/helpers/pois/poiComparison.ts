// Filters and sorts stops, and finds the cheapest.

import { FAST_CHARGING_KW, type PoiFilters } from '../../config/pois';
import type { Connector, Poi, RoutePoi } from '../../services/api.generated';
import { findFuelPrice, isPriceOutdated } from './fuelPrices';

export const getDetourMinutes = (poi: RoutePoi): number =>
  Math.round(poi.detourDurationS / 60);

/** The price of the chosen fuel, or of an hour of parking. Null is unknown. */
export const findPrice = (poi: Poi, { fuelType }: PoiFilters): string | null =>
  findFuelPrice(poi, fuelType)?.price ?? poi.pricePerHour;

const listUsableConnectors = (
  poi: Poi,
  { connectorType, isFastChargingOnly }: PoiFilters
): Connector[] =>
  (poi.connectors ?? [])
    .filter(({ type }) => connectorType === null || type === connectorType)
    .filter(({ kw }) => !isFastChargingOnly || (kw ?? 0) >= FAST_CHARGING_KW);

/** The highest power among the connectors that pass `filters`; 0 is unknown. */
export const getPowerKw = (poi: Poi, filters: PoiFilters): number =>
  Math.max(0, ...listUsableConnectors(poi, filters).map(({ kw }) => kw ?? 0));

const hasChargerFilter = (filters: PoiFilters): boolean =>
  filters.kind === 'ev' &&
  (filters.connectorType !== null || filters.isFastChargingOnly);

/** Unknown prices come last, and equal prices keep their order. */
export function sortByPrice<Item extends Poi>(
  pois: Item[],
  filters: PoiFilters
): Item[] {
  const getAmount = (poi: Poi) =>
    Number(findPrice(poi, filters) ?? Number.MAX_VALUE);
  return [...pois].sort(
    (first, second) => getAmount(first) - getAmount(second)
  );
}

export function applyPoiFilters(
  pois: RoutePoi[],
  filters: PoiFilters
): RoutePoi[] {
  const byDetour = pois
    .filter(
      poi =>
        !hasChargerFilter(filters) ||
        listUsableConnectors(poi, filters).length > 0
    )
    .sort(
      (first, second) =>
        getDetourMinutes(first) - getDetourMinutes(second) ||
        first.distanceAheadM - second.distanceAheadM
    );
  switch (filters.sortOrder) {
    case 'detour':
      return byDetour;
    case 'price':
      return sortByPrice(byDetour, filters);
    case 'power':
      return byDetour.sort(
        (first, second) =>
          getPowerKw(second, filters) - getPowerKw(first, filters)
      );
  }
}

/** Null when prices do not differ, or when the lowest one may be outdated. */
export function findCheapestId(
  pois: Poi[],
  filters: PoiFilters,
  timeMs: number
): string | null {
  const priced = pois.filter(
    poi => !poi.isCustomersOnly && findPrice(poi, filters) !== null
  );
  if (new Set(priced.map(poi => findPrice(poi, filters))).size < 2) return null;
  const cheapest = sortByPrice(priced, filters)[0]!;
  const fuelPrice = findFuelPrice(cheapest, filters.fuelType);
  return fuelPrice && isPriceOutdated(fuelPrice, timeMs) ? null : cheapest.id;
}
