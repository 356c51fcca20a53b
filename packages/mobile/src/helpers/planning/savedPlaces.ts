// Converts a saved place to the shape that trips use.

import type { SavedPlace, SearchResult } from '../../services/api.generated';

export function toDestination({
  label,
  address,
  lat,
  lng,
}: SavedPlace): SearchResult {
  return { name: label, address, lat, lng, category: 'address' };
}
