// The icon of each kind of place, and the categories that Search offers.

import type { PlaceCategory } from '../../services/api.generated';
import { icons } from '../../theme';

export const CATEGORY_ICONS: Record<PlaceCategory, string> = {
  address: icons.mapMarker,
  street: icons.roadVariant,
  locality: icons.cityVariant,
  coordinates: icons.crosshairsGps,
  airport: icons.airplane,
  transit: icons.bus,
  fuel: icons.gasStation,
  ev: icons.evStation,
  parking: icons.parking,
  food: icons.silverwareForkKnife,
  cafe: icons.coffee,
  shopping: icons.shopping,
  lodging: icons.bed,
  health: icons.hospitalBox,
  education: icons.school,
  culture: icons.bank,
  park: icons.tree,
  other: icons.mapMarker,
};

/** The server reads each `query` as a category, whatever the app's language. */
export const SEARCH_CATEGORIES = [
  { category: 'fuel', query: 'fuel' },
  { category: 'parking', query: 'parking' },
  { category: 'ev', query: 'charging' },
  { category: 'food', query: 'food' },
  { category: 'cafe', query: 'coffee' },
  { category: 'lodging', query: 'hotel' },
] as const;
