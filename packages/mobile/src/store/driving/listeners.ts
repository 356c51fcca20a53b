// Registers the driving feature's side effects.

import type { StartListening } from '../types';

export function addDrivingListeners(startListening: StartListening): void {}
