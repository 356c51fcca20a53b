// A pass's status and renewal date, computed on the phone so that both stay
// right offline. The server decides which routes a pass unlocks.

import type { PassStatus } from '../../services/api.generated';
import { addPeriod, countDaysBetween, type Period } from '../calendarDates';

export const EXPIRY_NOTICE_DAYS = 7;

export function computePassStatus(
  validUntil: string | null,
  today: string
): PassStatus {
  if (validUntil === null) return 'valid';
  const remainingDays = countDaysBetween(today, validUntil);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_NOTICE_DAYS ? 'expiring' : 'valid';
}

/** The new period starts after the last valid day, or today once that has passed. */
export function computeRenewedExpiry(
  validUntil: string,
  today: string,
  period: Period
): string {
  const previousEnd =
    validUntil < today ? addPeriod(today, { days: -1 }) : validUntil;
  return addPeriod(previousEnd, period);
}

export function computeDefaultExpiry(today: string): string {
  return addPeriod(today, { months: 12 });
}
