// The settings that follow a user to another phone, and their comparison.

import type {
  Preferences,
  User,
  UserUpdate,
} from '../../../services/api.generated';
import type { PreferencesState } from '../../preferencesSlice';

export type AccountSettings = Preferences &
  Pick<User, 'units' | 'voicePackId' | 'speedOffsetPct' | 'country'>;

export function readPhoneSettings({
  voiceId,
  isAudioAppLinked,
  hasCompletedOnboarding,
  ...settings
}: PreferencesState): AccountSettings {
  return settings;
}

/** Null for an account to which no phone has uploaded its settings. */
export function readUserSettings(user: User): AccountSettings | null {
  const { preferences, units, voicePackId, speedOffsetPct, country } = user;
  return (
    preferences && {
      ...preferences,
      units,
      voicePackId,
      speedOffsetPct,
      country,
    }
  );
}

export function toUserUpdate(settings: AccountSettings): UserUpdate {
  const { units, voicePackId, speedOffsetPct, country, ...preferences } =
    settings;
  return { units, voicePackId, speedOffsetPct, country, preferences };
}

/** Returns the entries of `settings` whose value differs from `baseline`. */
export function findChanges(
  baseline: AccountSettings,
  settings: AccountSettings
): Partial<AccountSettings> {
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([key, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(baseline[key as keyof AccountSettings])
    )
  );
}

export function hasChanges(
  baseline: AccountSettings,
  settings: AccountSettings
): boolean {
  return Object.keys(findChanges(baseline, settings)).length > 0;
}
