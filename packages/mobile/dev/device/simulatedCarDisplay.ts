// A car display that is never connected.

import type { CarDisplayAdapter } from '../../src/platform/car/types';
import { Observable } from './Observable';

export function createSimulatedCarDisplay(): CarDisplayAdapter {
  return { watchConnection: new Observable(false).watch };
}
