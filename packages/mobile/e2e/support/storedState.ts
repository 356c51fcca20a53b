// The localStorage items with which a phone starts.

import type { APIRequestContext } from '@playwright/test';
import { PERMISSION_KEY, POSE_KEY } from '../../dev/browser/previewHandle';
import { DEMO_POSES } from '../../dev/device/demoPoses';
import { TOKEN_KEY } from '../../dev/device/simulatedAdapters';
import type { Pose } from '../../dev/device/SimulatedCar';
import type { PermissionStatus } from '../../src/platform/types';
import type { PreferencesState } from '../../src/store/preferencesSlice';
import { createSession } from './sessions';

export interface StoredState {
  /** Starts at onboarding, before any permission. */
  isFreshInstall?: boolean;
  permission?: PermissionStatus;
  pose?: Pose;
  preferences?: Partial<PreferencesState>;
  /** Starts with a session for this email address, created through the API. */
  signedInAs?: string;
}

/** redux-persist encodes each field of a slice as JSON by itself. */
function createStoredSlice(sliceName: string, state: object) {
  const fields = Object.entries(state).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ]);
  return {
    name: `persist:${sliceName}`,
    value: JSON.stringify(Object.fromEntries(fields)),
  };
}

export async function createStoredItems(
  request: APIRequestContext,
  {
    isFreshInstall,
    permission,
    pose = DEMO_POSES.pocitos,
    preferences,
    signedInAs,
  }: StoredState
) {
  const items = [
    {
      name: PERMISSION_KEY,
      value: permission ?? (isFreshInstall ? 'undetermined' : 'granted'),
    },
    { name: POSE_KEY, value: JSON.stringify(pose) },
    createStoredSlice('preferences', {
      hasCompletedOnboarding: !isFreshInstall,
      ...preferences,
    }),
  ];
  if (!signedInAs) return items;
  const { token, user } = await createSession(request, signedInAs);
  return [
    ...items,
    { name: TOKEN_KEY, value: token },
    createStoredSlice('session', { user }),
  ];
}
