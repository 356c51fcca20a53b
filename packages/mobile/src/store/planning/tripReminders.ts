// Keeps one "time to leave" notification scheduled for each planned trip.

import { MINUTE_MS } from '../../helpers/units';
import { i18n } from '../../locales/i18n';
import { appStarted } from '../appEvents';
import { getFormatter } from '../getFormatter';
import type { AppThunk, StartListening } from '../types';
import {
  pastTripsRemoved,
  plannedTripAdded,
  selectPlannedTrips,
  type PlannedTrip,
} from './plannedTripsSlice';

const REMINDER_LEAD_MS = 10 * MINUTE_MS;

const getReminderId = ({ id }: PlannedTrip): string => `trip-${id}`;

const scheduleReminder =
  (trip: PlannedTrip): AppThunk<Promise<void>> =>
  (dispatch, _, { adapters: { clock, notifications } }) => {
    const { formatTime } = dispatch(getFormatter());
    const text = {
      title: i18n.t('preview.reminderTitle', {
        name: trip.itinerary.destination.name,
      }),
      body: i18n.t('preview.reminderBody', {
        departure: formatTime(trip.departAtMs),
        arrival: formatTime(trip.arriveAtMs),
      }),
    };
    const timeMs = trip.departAtMs - REMINDER_LEAD_MS;
    return timeMs > clock.getTimeMs()
      ? notifications.schedule(getReminderId(trip), text, timeMs)
      : notifications.show(getReminderId(trip), text);
  };

export function addTripReminderListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_, { dispatch, extra }) {
      dispatch(pastTripsRemoved(extra.adapters.clock.getTimeMs()));
    },
  });

  startListening({
    actionCreator: plannedTripAdded,
    effect: ({ payload }, { dispatch }) => dispatch(scheduleReminder(payload)),
  });

  startListening({
    predicate: (_, state, previousState) =>
      selectPlannedTrips(state).length <
      selectPlannedTrips(previousState).length,
    async effect(_, { extra, getOriginalState, getState }) {
      const remainingTrips = selectPlannedTrips(getState());
      await Promise.all(
        selectPlannedTrips(getOriginalState())
          .filter(trip => !remainingTrips.includes(trip))
          .map(trip => extra.adapters.notifications.cancel(getReminderId(trip)))
      );
    },
  });
}
