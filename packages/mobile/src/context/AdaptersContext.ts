// Gives components the device adapters that the entry point handed in.

import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../platform/types';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext');
  return adapters;
}
