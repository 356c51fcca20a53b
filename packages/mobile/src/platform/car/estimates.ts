// Converts a drive's estimates and places to react-native-auto-play's types.

import type {
  TravelEstimates,
  TripConfig,
  TripPoint,
} from '@iternio/react-native-auto-play';
import { getTimeZone } from 'react-native-localize';
import type { CarDrive, CarEstimate } from './types';

const DISTANCE_UNITS = {
  m: 'meters',
  km: 'kilometers',
  ft: 'feet',
  mi: 'miles',
} as const;

export function convertEstimate({
  distance,
  durationS,
}: CarEstimate): TravelEstimates {
  return {
    distanceRemaining: {
      value: distance.value,
      unit: DISTANCE_UNITS[distance.unit],
    },
    timeRemaining: { seconds: Math.round(durationS), timezone: getTimeZone() },
  };
}

export function convertDestination({
  destination,
  estimate,
}: CarDrive): TripPoint {
  return {
    name: destination.name,
    latitude: destination.lat,
    longitude: destination.lng,
    travelEstimates: convertEstimate(estimate),
  };
}

export function convertTrip(drive: CarDrive): TripConfig {
  const { routeId, origin } = drive;
  const destination = convertDestination(drive);
  return {
    id: routeId,
    routeChoice: {
      id: routeId,
      summaryVariants: [destination.name],
      additionalInformationVariants: [],
      selectionSummaryVariants: [],
      // CarPlay takes the first step as the origin, and ignores its estimates.
      steps: [
        { ...destination, latitude: origin.lat, longitude: origin.lng },
        destination,
      ],
    },
  };
}
