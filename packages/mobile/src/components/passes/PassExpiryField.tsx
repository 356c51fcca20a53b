// Sets the last valid day of a pass, or that it never expires.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { parseCalendarDate, toCalendarDate } from '../../helpers/calendarDates';
import {
  computeDefaultExpiry,
  EXPIRY_NOTICE_DAYS,
} from '../../helpers/passes/passExpiry';
import { useToday } from '../../hooks/account/useToday';
import { SwitchRow } from '../controls/SwitchRow';
import { ListRow } from '../lists/ListRow';
import { ListSection } from '../lists/ListSection';

interface PassExpiryFieldProps {
  value: string | null;
  onChange(validUntil: string | null): void;
}

export function PassExpiryField({ value, onChange }: PassExpiryFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();

  function getFootnote(): string | undefined {
    if (value === null) return undefined;
    return value < today
      ? t('passes.editor.pastDate')
      : t('passes.editor.reminderNote', { count: EXPIRY_NOTICE_DAYS });
  }

  return (
    <ListSection title={t('passes.editor.expiry')} footnote={getFootnote()}>
      <SwitchRow
        title={t('passes.editor.expires')}
        isOn={value !== null}
        onChange={isOn => onChange(isOn ? computeDefaultExpiry(today) : null)}
      />
      {value !== null && (
        <ListRow
          title={t('passes.editor.validUntil')}
          action={
            <DatePicker
              mode="date"
              accessibilityLabel={t('passes.editor.validUntil')}
              value={parseCalendarDate(value)}
              onChange={date => onChange(toCalendarDate(date))}
            />
          }
        />
      )}
    </ListSection>
  );
}
