// The system-wide location setting. Only Android exposes it: iOS reports the
// app's permission as denied while location is off.

import { Linking } from 'react-native';
import NativeLocationSetting from '../specs/NativeLocationSettingAndroid';
import type { Unsubscribe } from '../types';

const isLocationEnabled = (): boolean =>
  NativeLocationSetting?.isEnabled() ?? true;

/** Calls `onChange` with the current value first. */
export function watchLocationEnabled(
  onChange: (isEnabled: boolean) => void
): Unsubscribe {
  const publishValue = () => onChange(isLocationEnabled());
  const subscription = NativeLocationSetting?.onEnabledChange(publishValue);
  publishValue();
  return () => subscription?.remove();
}

export function openLocationSettings(): void {
  if (isLocationEnabled()) void Linking.openSettings();
  else void Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}
