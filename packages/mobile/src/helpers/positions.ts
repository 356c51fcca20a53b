// Compares and copies the position of a place, a fix or a report.

import type { LatLng } from '../services/api.generated';

/** Drops every other field, such as a name that a request must not carry. */
export const pickPosition = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

export const isSamePosition = (first: LatLng, second: LatLng): boolean =>
  first.lat === second.lat && first.lng === second.lng;
