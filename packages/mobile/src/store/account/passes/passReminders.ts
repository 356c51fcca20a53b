// Schedules notifications before each pass expires and on its last day.

import { addPeriod, parseCalendarDate } from '../../../helpers/calendarDates';
import { EXPIRY_NOTICE_DAYS } from '../../../helpers/passes/passExpiry';
import { i18n } from '../../../locales/i18n';
import type { NotificationText } from '../../../platform/types';
import type { Pass } from '../../../services/api.generated';
import type { AppThunk } from '../../types';
import { selectPasses } from './passesSlice';

const ID_PREFIX = 'pass-expiry:';
const REMINDER_HOUR = 9;

interface Reminder {
  id: string;
  text: NotificationText;
  timeMs: number;
}

function buildReminders({ id, label, validUntil }: Pass): Reminder[] {
  if (validUntil === null) return [];
  return [EXPIRY_NOTICE_DAYS, 0].map(count => {
    const day = parseCalendarDate(addPeriod(validUntil, { days: -count }));
    const title =
      count === 0
        ? i18n.t('passes.reminder.todayTitle', { label })
        : i18n.t('passes.reminder.soonTitle', { label, count });
    return {
      id: `${ID_PREFIX}${id}:${count}`,
      text: { title, body: i18n.t('passes.reminder.body') },
      timeMs: day.setHours(REMINDER_HOUR),
    };
  });
}

/** Also cancels the reminders of passes that were deleted or changed. */
export const schedulePassReminders =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { adapters: { clock, notifications } }) => {
    const scheduledIds = await notifications.listScheduledIds();
    const reminders = (selectPasses(getState()) ?? [])
      .flatMap(buildReminders)
      .filter(reminder => reminder.timeMs > clock.getTimeMs());
    const obsoleteIds = scheduledIds.filter(
      id =>
        id.startsWith(ID_PREFIX) &&
        !reminders.some(reminder => reminder.id === id)
    );
    await Promise.all([
      ...obsoleteIds.map(id => notifications.cancel(id)),
      ...reminders.map(({ id, text, timeMs }) =>
        notifications.schedule(id, text, timeMs)
      ),
    ]);
  };
