// Formats distances, durations, times and money for one locale and unit system.

import getCurrencySymbol from 'currency-symbol-map';
import { i18n } from '../locales/i18n';
import type { Units } from '../services/api.generated';
import { DAY_MS, HOUR_MS, MINUTE_MS, roundDistance } from './units';

export interface FormatterOptions {
  locale: string;
  units: Units;
  uses24HourClock: boolean;
}

/** Milliseconds since the epoch, an ISO 8601 timestamp or a date. */
type Instant = number | string | Date;

export function createFormatter({
  locale,
  units,
  uses24HourClock,
}: FormatterOptions) {
  const t = i18n.getFixedT(locale);
  const numberFormat = new Intl.NumberFormat(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });

  function formatDistanceParts(meters: number): {
    value: string;
    unit: string;
  } {
    const { value, unit } = roundDistance(meters, units);
    return { value: numberFormat.format(value), unit };
  }

  /** Gives only the largest unit: "18 min", "2 h", "3 days". */
  function formatElapsed(elapsedMs: number): string {
    if (elapsedMs >= DAY_MS) {
      return t('common.durationDays', {
        count: Math.floor(elapsedMs / DAY_MS),
      });
    }
    if (elapsedMs >= HOUR_MS) {
      return t('common.durationHours', {
        hours: Math.floor(elapsedMs / HOUR_MS),
      });
    }
    return t('common.durationMinutes', {
      minutes: Math.max(0, Math.floor(elapsedMs / MINUTE_MS)),
    });
  }

  function formatCurrency(
    value: number,
    currency: string,
    keepsDecimals: boolean
  ): string {
    const text = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: keepsDecimals || !Number.isInteger(value) ? 2 : 0,
      maximumFractionDigits: 3,
    }).format(value);
    // Intl gives the ISO code of a foreign currency, and road signs its symbol.
    return text.replace(
      currency,
      () => getCurrencySymbol(currency) ?? currency
    );
  }

  return {
    units,
    speedUnit: units === 'imperial' ? 'mph' : 'km/h',
    formatDistanceParts,
    formatElapsed,

    formatNumber: (value: number): string => numberFormat.format(value),

    formatDistance(meters: number): string {
      const { value, unit } = formatDistanceParts(meters);
      return `${value} ${unit}`;
    },

    /** Rounds to minutes, and to at least one. */
    formatDuration(seconds: number): string {
      const totalMinutes = Math.max(1, Math.round(seconds / 60));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('common.durationMinutes', { minutes });
      if (minutes === 0) return t('common.durationHours', { hours });
      return t('common.durationHoursMinutes', { hours, minutes });
    },

    /** Gives "just now" or "4 min ago". */
    formatAge: (elapsedMs: number): string =>
      elapsedMs < MINUTE_MS
        ? t('common.justNow')
        : t('common.ago', { age: formatElapsed(elapsedMs) }),

    formatTime: (instant: Instant): string =>
      timeFormat.format(new Date(instant)),

    formatDate: (
      instant: Instant,
      options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' }
    ): string =>
      new Intl.DateTimeFormat(locale, options).format(new Date(instant)),

    /** Whole amounts have no decimals. */
    formatMoney: (amount: string, currency: string): string =>
      formatCurrency(Number(amount), currency, false),

    /** Small whole amounts keep their decimals, so that a list of them aligns. */
    formatFuelPrice: (amount: string, currency: string): string =>
      formatCurrency(Number(amount), currency, Number(amount) < 100),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
