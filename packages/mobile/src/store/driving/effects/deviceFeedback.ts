// Keeps a drive alive in the background with its next turn on show, and signals
// warnings by vibration and notification.

import { shallowEqual } from 'react-redux';
import type { PathAlert } from '../../../guidance/alerts';
import type { Formatter } from '../../../helpers/formatter';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { i18n } from '../../../locales/i18n';
import type { NotificationText } from '../../../platform/types';
import { appStopped } from '../../appEvents';
import { selectIsForeground } from '../../device/deviceSlice';
import { getFormatter } from '../../getFormatter';
import type { AppThunk, RootState, StartListening } from '../../types';
import { selectIsDriving } from '../driveSlice';
import { guidanceAdvanced, guidanceEventEmitted } from '../guidanceSlice';
import { selectLocationPermission } from '../locationSlice';
import {
  selectIsGpsLost,
  selectIsOffRoute,
  selectManeuverDistanceM,
  selectNextManeuver,
  selectRouteOffsetM,
} from '../selectors';

const ALERT_NOTIFICATION_ID = 'alert-ahead';

/** Android refuses to start a location service without the permission. */
const selectIsGuiding = (state: RootState): boolean =>
  selectIsDriving(state) && selectLocationPermission(state) === 'granted';

function describeNextTurn(
  state: RootState,
  formatter: Formatter
): NotificationText {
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

export const describeAlertAhead =
  ({ kind, offsetM, report }: PathAlert): AppThunk<NotificationText> =>
  (dispatch, getState) => {
    const { formatDistance } = dispatch(getFormatter());
    return {
      title: i18n.t('drive.alert.title', {
        name: getAlertLabel(kind, report?.subtype),
        distance: formatDistance(offsetM - selectRouteOffsetM(getState())),
      }),
      body: report?.roadName ?? i18n.t('drive.alert.onRoute'),
    };
  };

function addBackgroundListener(startListening: StartListening): void {
  let shown: NotificationText | null = null;

  startListening({
    predicate: (action, state, previousState) =>
      guidanceAdvanced.match(action) ||
      appStopped.match(action) ||
      selectIsGuiding(state) !== selectIsGuiding(previousState),
    async effect(action, { dispatch, extra, getState }) {
      const { backgroundDrive } = extra.adapters;
      const state = getState();
      const previous = shown;
      if (appStopped.match(action) || !selectIsGuiding(state)) {
        shown = null;
        if (previous) await backgroundDrive.stop();
        return;
      }
      const text = describeNextTurn(state, dispatch(getFormatter()));
      shown = text;
      if (!previous) await backgroundDrive.start(text);
      else if (!shallowEqual(text, previous))
        await backgroundDrive.update(text);
    },
  });
}

export function addDeviceFeedbackListeners(
  startListening: StartListening
): void {
  addBackgroundListener(startListening);

  startListening({
    actionCreator: guidanceEventEmitted,
    async effect({ payload: event }, { dispatch, extra, getState }) {
      if (event.type !== 'alert' && event.type !== 'speeding') return;
      const { notifications, system } = extra.adapters;
      const state = getState();
      system.playHaptic('warning');
      if (event.type !== 'alert' || selectIsForeground(state)) return;
      const text = dispatch(describeAlertAhead(event.alert));
      await notifications.show(ALERT_NOTIFICATION_ID, text);
    },
  });
}
