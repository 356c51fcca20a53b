// Registers the alerts feature's side effects.

import type { StartListening } from '../types';
import { addFeatureListeners } from './featureListeners';
import { addAreaListeners } from './live/areaListeners';
import { addReportListeners } from './live/reportListeners';
import { addSocketListeners } from './live/socketListeners';
import { addMaintenanceListeners } from './maintenance';
import { addPushListeners } from './pushListeners';
import { addQueueListeners } from './reporting/sendReports';
import { addSpeedLockListeners } from './reporting/speedLock';

export function addAlertsListeners(startListening: StartListening): void {
  addSocketListeners(startListening);
  addAreaListeners(startListening);
  addReportListeners(startListening);
  addFeatureListeners(startListening);
  addQueueListeners(startListening);
  addSpeedLockListeners(startListening);
  addPushListeners(startListening);
  addMaintenanceListeners(startListening);
}
