// The browser's date input. Typing can give any date, as validation expects.

import { useTheme } from '../../src/context/ThemeContext';
import type { DatePickerProps } from '../../src/platform/types';
import { radii, sizes, spacing, typography } from '../../src/theme';

function formatLocalDateTime(date: Date): string {
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * 60_000;
  return new Date(localTimeMs)
    .toISOString()
    .slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

export function BrowserDatePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const { colors, colorScheme } = useTheme();
  const dateTime = formatLocalDateTime(value);
  const isDateOnly = mode === 'date';
  return (
    <input
      type={isDateOnly ? 'date' : 'datetime-local'}
      aria-label={accessibilityLabel}
      value={isDateOnly ? dateTime.slice(0, 'YYYY-MM-DD'.length) : dateTime}
      onChange={({ target }) => {
        if (target.value)
          onChange(
            new Date(isDateOnly ? `${target.value}T12:00` : target.value)
          );
      }}
      style={{
        colorScheme,
        height: sizes.touchTarget,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.md,
        background: colors.control,
        color: colors.text,
        fontFamily: typography.row.fontFamily,
        fontSize: typography.row.fontSize,
      }}
    />
  );
}
