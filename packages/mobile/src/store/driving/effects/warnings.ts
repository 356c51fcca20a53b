// Signals alerts and speeding by vibration, and alerts in the background by notification.

import type { PathAlert } from '../../../guidance/alerts';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { i18n } from '../../../locales/i18n';
import type { NotificationText } from '../../../platform/types';
import { selectIsForeground } from '../../device/deviceSlice';
import { getFormatter } from '../../getFormatter';
import type { AppThunk, StartListening } from '../../types';
import { selectIsDriving } from '../driveSlice';
import { guidanceEventEmitted } from '../guidanceSlice';
import { selectRouteOffsetM } from '../selectors';

const ALERT_NOTIFICATION_ID = 'alert-ahead';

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

export function addWarningListeners(startListening: StartListening): void {
  startListening({
    actionCreator: guidanceEventEmitted,
    async effect({ payload: event }, { dispatch, extra, getState }) {
      if (event.type !== 'alert' && event.type !== 'speeding') return;
      const { notifications, system } = extra.adapters;
      system.playHaptic('warning');
      if (event.type !== 'alert' || selectIsForeground(getState())) return;
      const text = dispatch(describeAlertAhead(event.alert));
      await notifications.show(ALERT_NOTIFICATION_ID, text);
    },
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectIsDriving(previousState) && !selectIsDriving(state),
    effect: (_, { extra }) =>
      extra.adapters.notifications.cancel(ALERT_NOTIFICATION_ID),
  });
}
