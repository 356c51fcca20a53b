// The values of `.env`, which react-native-config compiles into the app.

import Config from 'react-native-config';

export interface BuildSettings {
  /** Null when `API_URL` is missing or not usable in this build. */
  apiUrl: string | null;
  mapboxAccessToken: string | undefined;
}

export function readBuildSettings(): BuildSettings {
  const apiUrl = Config.API_URL ?? '';
  // Only a debug build may send the session token in cleartext.
  const apiUrlPattern = __DEV__ ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  return {
    apiUrl: apiUrlPattern.test(apiUrl) ? apiUrl : null,
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN,
  };
}
