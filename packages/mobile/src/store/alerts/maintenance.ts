// The periodic action on which alerts expire and failed requests are retried.

import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../helpers/units';
import { appStarted, appStopped } from '../appEvents';
import { foregroundChanged } from '../device/deviceSlice';
import { fixReceived } from '../driving/locationSlice';
import type { StartListening } from '../types';

const MAINTENANCE_INTERVAL_MS = 10 * SECOND_MS;

export const maintenanceDue = createAction<{ nowMs: number }>(
  'alerts/maintenanceDue'
);

export function addMaintenanceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_, { dispatch, extra, take }) {
      const { clock } = extra.adapters;
      let lastRunMs = clock.getTimeMs();
      function runMaintenance() {
        lastRunMs = clock.getTimeMs();
        dispatch(maintenanceDue({ nowMs: lastRunMs }));
      }

      const timer = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);
      // The operating system can pause timers in the background.
      const stopCatchingUp = startListening({
        matcher: isAnyOf(fixReceived, foregroundChanged),
        effect() {
          if (clock.getTimeMs() - lastRunMs > MAINTENANCE_INTERVAL_MS)
            runMaintenance();
        },
      });
      await take(appStopped.match);
      clearInterval(timer);
      stopCatchingUp();
    },
  });
}
