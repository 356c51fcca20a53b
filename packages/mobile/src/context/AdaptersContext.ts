// Provides the entry point's device adapters to components.

import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../platform/types';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext');
  return adapters;
}
