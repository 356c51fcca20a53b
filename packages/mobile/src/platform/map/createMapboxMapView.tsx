// Builds the phone's map view. Android crashes when a map is created without a
// token, and turning telemetry off creates one, so the order is: set the token,
// turn telemetry off, mount.

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType } from 'react';
import { MapboxMap } from './MapboxMap';
import { MissingTokenMessage } from './MissingTokenMessage';
import type { MapViewProps } from './types';

async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function createMapboxMapView(
  accessToken: string | undefined
): ComponentType<MapViewProps> {
  if (!accessToken) return MissingTokenMessage;
  const configuration = configureMapbox(accessToken);

  return function MapboxMapView(props: MapViewProps) {
    const [isConfigured, setIsConfigured] = useState(false);
    useEffect(() => {
      void configuration.then(() => setIsConfigured(true));
    }, []);
    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}
