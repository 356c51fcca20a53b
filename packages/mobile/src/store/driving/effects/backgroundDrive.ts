// Keeps a drive running in the background, with a notification of its next turn.

import { shallowEqual } from 'react-redux';
import type { Formatter } from '../../../helpers/formatter';
import { i18n } from '../../../locales/i18n';
import type { NotificationText } from '../../../platform/types';
import { appStopped } from '../../appEvents';
import { getFormatter } from '../../getFormatter';
import type { RootState, StartListening } from '../../types';
import { selectIsDriving } from '../driveSlice';
import { guidanceAdvanced } from '../guidanceSlice';
import {
  selectLocationAccess,
  selectLocationPermission,
} from '../locationSlice';
import {
  selectIsGpsLost,
  selectIsOffRoute,
  selectManeuverDistanceM,
  selectNextManeuver,
} from '../selectors';

/** Android refuses to start a location service without the permission. */
const selectIsGuiding = (state: RootState): boolean =>
  selectIsDriving(state) && selectLocationPermission(state) === 'granted';

function describeNextTurn(
  state: RootState,
  formatter: Formatter
): NotificationText {
  if (selectLocationAccess(state) === 'denied') {
    return {
      title: i18n.t('drive.locationOff.title'),
      body: i18n.t('drive.locationOff.detail'),
    };
  }
  if (selectIsOffRoute(state)) {
    return {
      title: i18n.t('drive.offRoute.title'),
      body: i18n.t('drive.rerouting.detail'),
    };
  }
  return {
    title: selectIsGpsLost(state)
      ? i18n.t('drive.gpsLost.title')
      : formatter.formatDistance(selectManeuverDistanceM(state)),
    body: selectNextManeuver(state)?.instruction ?? '',
  };
}

export function addBackgroundDriveListener(
  startListening: StartListening
): void {
  let shownText: NotificationText | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      guidanceAdvanced.match(action) ||
      appStopped.match(action) ||
      selectLocationAccess(state) !== selectLocationAccess(previousState) ||
      selectIsGuiding(state) !== selectIsGuiding(previousState),
    async effect(action, { dispatch, extra, getState }) {
      const { backgroundDrive } = extra.adapters;
      const state = getState();
      const previousText = shownText;
      if (appStopped.match(action) || !selectIsGuiding(state)) {
        shownText = null;
        if (previousText) await backgroundDrive.stop();
        return;
      }
      const text = describeNextTurn(state, dispatch(getFormatter()));
      shownText = text;
      if (!previousText) await backgroundDrive.start(text);
      else if (!shallowEqual(text, previousText))
        await backgroundDrive.update(text);
    },
  });
}
