// Runs the socket while it is needed, and turns its messages into actions.

import type { ServerMessage } from '../../../services/api.generated';
import { tokenRejected } from '../../../services/baseApi';
import { RealtimeClient } from '../../../services/realtimeClient';
import { appStarted, appStopped } from '../../appEvents';
import { selectIsForeground, selectIsOnline } from '../../device/deviceSlice';
import { selectIsDriving } from '../../driving/driveSlice';
import type { AppDispatch, RootState, StartListening } from '../../types';
import {
  areaChanged,
  areaSubscribed,
  resyncRequested,
  socketConnected,
  socketInterrupted,
  SUBSCRIPTION_AREAS,
} from './realtimeSlice';
import { reportReceived } from './reportsSlice';

function selectIsSocketNeeded(state: RootState): boolean {
  const isInUse = selectIsForeground(state) || selectIsDriving(state);
  return isInUse && selectIsOnline(state);
}

function dispatchMessage(dispatch: AppDispatch, message: ServerMessage): void {
  switch (message.type) {
    case 'report.created':
    case 'report.updated':
    case 'report.removed':
      dispatch(reportReceived(message.report));
      break;
    case 'subscribed':
      dispatch(areaSubscribed(message.area));
      break;
    case 'resync':
      dispatch(resyncRequested());
      break;
  }
}

export function addSocketListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_, { dispatch, extra, getState, take }) {
      const client = new RealtimeClient(extra.server.openSocket, {
        onMessage: message => dispatchMessage(dispatch, message),
        onConnected: () => dispatch(socketConnected()),
        onInterrupted: () => dispatch(socketInterrupted()),
        onTokenRejected: () => dispatch(tokenRejected()),
      });
      function updateConnection() {
        const state = getState();
        if (selectIsSocketNeeded(state)) client.connect(state.session.token);
        else client.disconnect();
      }

      const stopUpdatingConnection = startListening({
        predicate: (_action, state, previous) =>
          selectIsSocketNeeded(state) !== selectIsSocketNeeded(previous) ||
          state.session.token !== previous.session.token,
        effect: updateConnection,
      });
      const stopUpdatingAreas = startListening({
        actionCreator: areaChanged,
        effect: ({ payload }) =>
          client.subscribeToArea(payload.area, payload.bbox),
      });
      // Another feature's start-up can deliver a fix before this listener runs.
      for (const area of SUBSCRIPTION_AREAS) {
        const bbox = getState().realtime.bboxByArea[area];
        if (bbox) client.subscribeToArea(area, bbox);
      }
      updateConnection();
      await take(appStopped.match);
      stopUpdatingConnection();
      stopUpdatingAreas();
      client.disconnect();
    },
  });
}
