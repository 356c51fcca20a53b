// Registers the account feature's side effects.

import { api } from '../../services/api.generated';
import type { StartListening } from '../types';
import { addPassListeners } from './passes/listeners';
import { savedPlacesReceived } from './savedPlacesSlice';
import { addSessionListeners } from './sessionListeners';
import { selectIsSignedIn } from './sessionSlice';
import { addSettingsListeners } from './settings/listeners';

export function addAccountListeners(startListening: StartListening): void {
  addSessionListeners(startListening);
  addSettingsListeners(startListening);
  addPassListeners(startListening);

  startListening({
    matcher: api.endpoints.listSavedPlaces.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      // A response can arrive after its user has signed out.
      if (selectIsSignedIn(getState())) {
        dispatch(savedPlacesReceived(payload.places));
      }
    },
  });
}
