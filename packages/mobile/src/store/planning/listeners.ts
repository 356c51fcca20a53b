// Registers the planning feature's side effects.

import type { StartListening } from '../types';

export function addPlanningListeners(startListening: StartListening): void {}
