// Registers the planning feature's side effects.

import type { StartListening } from '../types';
import { addRouteListeners } from './routeListeners';
import { addTripReminderListeners } from './tripReminders';

export function addPlanningListeners(startListening: StartListening): void {
  addRouteListeners(startListening);
  addTripReminderListeners(startListening);
}
