// Describes a stop in the driver's words.

import type { PoiFilters } from '../../config/pois';
import { i18n } from '../../locales/i18n';
import type {
  NearbyParking,
  Poi,
  RoutePoi,
} from '../../services/api.generated';
import type { Formatter } from '../formatter';
import { findPrice, getDetourMinutes, getPowerKw } from './poiComparison';

const WALKING_SPEED_MPS = 1.3;
const MIN_DISTANCE_AHEAD_M = 50;

export function getPoiName({ name, address, kind }: Poi): string {
  if (name) return name;
  const [street] = address.split(', ');
  return street
    ? i18n.t(`pois.unnamedOnStreet.${kind}`, { street })
    : i18n.t(`pois.unnamed.${kind}`);
}

/** The street and the most local of the areas after it. */
export const getShortAddress = ({ address }: Poi): string =>
  address.split(', ').slice(0, 2).join(', ');

/** The price or power by which stops compare. Null is unknown. */
export function formatPoiFigure(
  poi: Poi,
  filters: PoiFilters,
  { formatFuelPrice, formatMoney }: Formatter
): string | null {
  if (poi.kind === 'ev') {
    const kw = getPowerKw(poi, filters);
    return kw > 0 ? i18n.t('pois.power', { kw }) : null;
  }
  const price = findPrice(poi, filters);
  if (price === null) return null;
  if (poi.kind === 'fuel') return formatFuelPrice(price, poi.currency);
  return Number(price) === 0
    ? i18n.t('pois.free')
    : formatMoney(price, poi.currency);
}

export function describeDetour(
  poi: RoutePoi,
  { formatDistance, formatDuration }: Formatter
): string {
  const detour =
    getDetourMinutes(poi) === 0
      ? i18n.t('pois.noDetour')
      : `+${formatDuration(poi.detourDurationS)}`;
  const distance =
    poi.distanceAheadM < MIN_DISTANCE_AHEAD_M
      ? i18n.t('pois.nearby')
      : i18n.t('pois.ahead', { distance: formatDistance(poi.distanceAheadM) });
  return `${detour} · ${distance}`;
}

export const describeWalk = (
  { walkingDistanceM }: NearbyParking,
  { formatDistance, formatDuration }: Formatter
): string =>
  i18n.t('pois.parking.walk', {
    duration: formatDuration(walkingDistanceM / WALKING_SPEED_MPS),
    distance: formatDistance(walkingDistanceM),
  });
