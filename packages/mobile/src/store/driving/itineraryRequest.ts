// The request fields that trips, reroutes and refreshes share.

import type { Fix } from '../../platform/types';
import type { LatLng } from '../../services/api.generated';
import type { RootState } from '../types';
import type { DriveItinerary } from './driveSlice';

const toLatLng = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

export function buildItineraryRequest(
  { preferences }: RootState,
  { origin, destination, stops }: DriveItinerary
) {
  return {
    origin: toLatLng(origin),
    destination: toLatLng(destination),
    stops: stops.map(toLatLng),
    avoidTolls: preferences.avoidTolls,
    avoidHighways: preferences.avoidHighways,
    useHov: preferences.useHov,
  };
}

/** The API takes whole degrees from 0 to 359. */
export const toRequestHeading = ({ headingDeg }: Fix): number | null =>
  headingDeg === null ? null : Math.round(headingDeg) % 360;
