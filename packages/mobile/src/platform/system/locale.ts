// The phone's language, distance unit and clock format.

import {
  getCountry,
  getLocales,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '../types';

export function getLocale(): DeviceLocale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    // The United Kingdom counts as metric, but signs its roads in miles.
    usesMiles: !usesMetricSystem() || getCountry() === 'GB',
    uses24HourClock: uses24HourClock(),
  };
}
