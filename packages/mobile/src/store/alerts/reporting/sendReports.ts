// Queues reports, posts them in order, and tells the driver what became of each.

import { isAnyOf, nanoid } from '@reduxjs/toolkit';
import { describeError } from '../../../helpers/describeError';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { MINUTE_MS, SECOND_MS } from '../../../helpers/units';
import { i18n } from '../../../locales/i18n';
import { api } from '../../../services/api.generated';
import { isApiError, isPermanentError } from '../../../services/apiError';
import { selectUser, signedIn } from '../../account/sessionSlice';
import { selectIsForeground, selectIsOnline } from '../../device/deviceSlice';
import { isRetryTrigger } from '../../retryTriggers';
import { toastShown } from '../../toastSlice';
import type { AppThunk, RootState, StartListening } from '../../types';
import { reportReceived } from '../live/reportsSlice';
import { maintenanceDue } from '../maintenance';
import {
  queuedReportAccepted,
  queuedReportDropped,
  REPORT_INTERVAL_MS,
  reportQueued,
  sendingChanged,
  type QueuedReport,
  type ReportDraft,
} from './queueSlice';

const MAX_AGE_MS = 15 * MINUTE_MS;

const selectOldestItem = (state: RootState) => state.reportQueue.items[0];

/** A 401 is not final: the report waits for its account to sign in again. */
const isFinalRefusal = (error: unknown): boolean =>
  isApiError(error) && isPermanentError(error) && error.status !== 401;

const dropReport =
  (item: QueuedReport, reason: string): AppThunk =>
  (dispatch, getState, { adapters }) => {
    const { userId } = getState().reportQueue;
    const name = getAlertLabel(item.draft.type, item.draft.subtype);
    const title = i18n.t('reports.queue.notSent', { name });
    dispatch(queuedReportDropped(item));
    if (selectIsForeground(getState())) {
      adapters.system.playHaptic('warning');
      dispatch(toastShown(`${title}. ${reason}`, 'error'));
    } else if (userId) {
      void adapters.pushGateway.send(userId, { title, body: reason });
    }
  };

/** Resolves false if `item` must stay in the queue. */
const sendReport =
  (item: QueuedReport): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { adapters: { clock } }) => {
    const { draft, idempotencyKey, observedAtMs } = item;
    const { session, reportQueue } = getState();
    if (clock.getTimeMs() - observedAtMs > MAX_AGE_MS) {
      dispatch(dropReport(item, i18n.t('reports.queue.tooOld')));
      return true;
    }
    if (!session.token || !selectIsOnline(getState())) return false;

    // The server subtracts the age from the time of arrival, so a slow previous
    // request could make two reports appear less than a minute apart.
    const earliestAllowedMs =
      (reportQueue.lastAcceptedAtMs ?? 0) + REPORT_INTERVAL_MS;
    const ageMs = Math.max(
      0,
      clock.getTimeMs() - Math.max(observedAtMs, earliestAllowedMs)
    );
    const reportCreate = { ...draft, idempotencyKey, ageS: ageMs / SECOND_MS };
    const { data: report, error } = await dispatch(
      api.endpoints.createReport.initiate({ reportCreate }, { track: false })
    );
    if (report) {
      const name = getAlertLabel(draft.type, draft.subtype);
      dispatch(
        queuedReportAccepted({ item, acceptedAtMs: clock.getTimeMs() - ageMs })
      );
      dispatch(reportReceived(report));
      dispatch(toastShown(i18n.t('reports.queue.sent', { name })));
      return true;
    }
    if (!isFinalRefusal(error)) return false;
    dispatch(dropReport(item, describeError(error)));
    return true;
  };

const sendQueuedReports =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    let item = selectOldestItem(getState());
    if (!item || getState().reportQueue.isSending) return;
    dispatch(sendingChanged(true));
    while (item && (await dispatch(sendReport(item)))) {
      item = selectOldestItem(getState());
    }
    dispatch(sendingChanged(false));
  };

export const submitReport =
  (draft: ReportDraft): AppThunk<Promise<void>> =>
  async (dispatch, getState, { adapters }) => {
    const user = selectUser(getState());
    if (!user) {
      dispatch(toastShown(i18n.t('errors.session_expired'), 'error'));
      return;
    }
    const item = {
      draft,
      idempotencyKey: nanoid(),
      observedAtMs: adapters.clock.getTimeMs(),
    };
    adapters.system.playHaptic('success');
    dispatch(reportQueued({ userId: user.id, item }));
    await dispatch(sendQueuedReports());
    if (getState().reportQueue.items.includes(item)) {
      const key = selectUser(getState()) ? 'saved' : 'savedUntilSignIn';
      dispatch(toastShown(i18n.t(`reports.queue.${key}`), 'info'));
    }
  };

export function addQueueListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isRetryTrigger, maintenanceDue, signedIn),
    effect: (_, { dispatch }) => dispatch(sendQueuedReports()),
  });
}
