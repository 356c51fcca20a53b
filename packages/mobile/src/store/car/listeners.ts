// Registers the car feature's side effects.

import type { StartListening } from '../types';

export function addCarListeners(startListening: StartListening): void {}
