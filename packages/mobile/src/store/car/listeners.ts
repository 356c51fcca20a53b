// Mirrors the store on the car's display while a car is connected, and turns the
// driver's presses there into actions.

import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../../platform/types';
import { appStarted, appStopped } from '../appEvents';
import { endDrive } from '../driving/driveThunks';
import type { AppThunk, StartListening } from '../types';
import { describeCarAlert } from './carAlerts';
import { listContentInputs, selectCarContent } from './carContent';
import { addCarDriveListener, carDestinationChosen } from './carDrive';

const startMirroring =
  (startListening: StartListening): AppThunk<Unsubscribe> =>
  (dispatch, getState, { adapters: { carDisplay } }) => {
    let shownInputs: unknown[] = [];
    function updateContent(): void {
      const inputs = listContentInputs(getState());
      if (shallowEqual(inputs, shownInputs)) return;
      shownInputs = inputs;
      carDisplay.showContent(selectCarContent(getState()));
    }

    updateContent();
    return startListening({
      predicate: () => true,
      effect(action) {
        updateContent();
        if (!getState().preferences.carDisplay) return;
        const alert = dispatch(describeCarAlert(action));
        if (alert) carDisplay.showAlert(alert);
      },
    });
  };

export function addCarListeners(startListening: StartListening): void {
  addCarDriveListener(startListening);

  startListening({
    actionCreator: appStarted,
    async effect(_, { dispatch, extra, take }) {
      let stopMirroring: Unsubscribe | undefined;
      const stopWatching = extra.adapters.carDisplay.watchEvents(event => {
        switch (event.type) {
          case 'connected':
            stopMirroring?.();
            stopMirroring = dispatch(startMirroring(startListening));
            break;
          case 'disconnected':
            stopMirroring?.();
            break;
          case 'destinationChosen':
            dispatch(carDestinationChosen(event.destination));
            break;
          case 'endRequested':
            dispatch(endDrive());
            break;
        }
      });
      await take(appStopped.match);
      stopWatching();
      stopMirroring?.();
    },
  });
}
