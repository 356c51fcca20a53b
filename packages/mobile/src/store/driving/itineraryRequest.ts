// The request fields that trips, reroutes and refreshes share.

import { pickPosition } from '../../helpers/positions';
import type { Fix } from '../../platform/types';
import type { RootState } from '../types';
import type { DriveItinerary } from './driveSlice';

export function buildItineraryRequest(
  { preferences }: RootState,
  { origin, destination, stops }: DriveItinerary
) {
  return {
    origin: pickPosition(origin),
    destination: pickPosition(destination),
    stops: stops.map(pickPosition),
    avoidTolls: preferences.avoidTolls,
    avoidHighways: preferences.avoidHighways,
    useHov: preferences.useHov,
  };
}

/** The API takes whole degrees from 0 to 359. */
export const toRequestHeading = ({ headingDeg }: Fix): number | null =>
  headingDeg === null ? null : Math.round(headingDeg) % 360;
