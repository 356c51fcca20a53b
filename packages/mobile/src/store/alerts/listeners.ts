// Registers the alerts feature's side effects.

import type { StartListening } from '../types';

export function addAlertsListeners(startListening: StartListening): void {}
