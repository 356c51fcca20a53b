// Registers the driving feature's side effects.

import type { StartListening } from '../types';
import { addBackgroundDriveListener } from './effects/backgroundDrive';
import { addGuidanceListeners } from './effects/guidance';
import { addLocationListeners } from './effects/locationWatch';
import { addProbeListeners } from './effects/probes';
import { addRoadAheadListener } from './effects/roadAhead';
import { addVoiceListeners } from './effects/voice';
import { addWarningListeners } from './effects/warnings';
import { addReroutingListeners } from './rerouting/listeners';
import { addTripListeners } from './trips/listeners';

export function addDrivingListeners(startListening: StartListening): void {
  // Listeners run in this order: the start notice precedes the first prompt, and
  // guidance has handled a fix before the listeners below it read the state.
  addVoiceListeners(startListening);
  addTripListeners(startListening);
  addGuidanceListeners(startListening);
  addLocationListeners(startListening);
  addReroutingListeners(startListening);
  addRoadAheadListener(startListening);
  addProbeListeners(startListening);
  addBackgroundDriveListener(startListening);
  addWarningListeners(startListening);
}
