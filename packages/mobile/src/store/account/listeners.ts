// Registers the account feature's side effects.

import type { StartListening } from '../types';

export function addAccountListeners(startListening: StartListening): void {}
