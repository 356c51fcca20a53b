// Registers the planning feature's side effects.

import type { StartListening } from '../types';
import { addRouteListeners } from './routeListeners';
import { addTripCancellationListener } from './tripCancellations';
import { addTripReminderListeners } from './tripReminders';

export function addPlanningListeners(startListening: StartListening): void {
  addRouteListeners(startListening);
  addTripCancellationListener(startListening);
  addTripReminderListeners(startListening);
}
