// Unit conversions, and the rounding that written and spoken distances share.

import type { Units } from '../services/api.generated';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

const roundToStep = (value: number, step: number): number =>
  Math.round(value / step) * step;

const roundSmallUnit = (value: number): number =>
  roundToStep(value, value < 300 ? 10 : 50);

const roundLargeUnit = (value: number): number =>
  value < 100 ? Math.round(value * 10) / 10 : Math.round(value);

export function roundDistance(meters: number, units: Units): RoundedDistance {
  if (units === 'imperial') {
    const feet = roundSmallUnit(meters / METERS_PER_FOOT);
    return feet < 1000
      ? { value: feet, unit: 'ft' }
      : { value: roundLargeUnit(meters / METERS_PER_MILE), unit: 'mi' };
  }
  const roundedMeters = roundSmallUnit(meters);
  return roundedMeters < 1000
    ? { value: roundedMeters, unit: 'm' }
    : { value: roundLargeUnit(meters / 1000), unit: 'km' };
}

/** Converts metres per second to km/h or mph. */
export function convertSpeed(speedMps: number, units: Units): number {
  return (speedMps * 3600) / (units === 'imperial' ? METERS_PER_MILE : 1000);
}

/** Rounds up to one decimal, so that a small file is not shown as 0 MB. */
export const convertToMegabytes = (sizeBytes: number): number =>
  Math.ceil(sizeBytes / 100_000) / 10;
