// Says whether a pass is valid, expiring or expired, and until when.

import { useTranslation } from 'react-i18next';
import {
  countDaysBetween,
  parseCalendarDate,
} from '../../helpers/calendarDates';
import { computePassStatus } from '../../helpers/passes/passExpiry';
import { useFormatter } from '../../hooks/useFormatter';
import { icons } from '../../theme';
import { Tag } from '../base/Tag';

interface PassStatusTagProps {
  validUntil: string | null;
  today: string;
}

export function PassStatusTag({ validUntil, today }: PassStatusTagProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (validUntil === null) {
    return (
      <Tag
        tone="success"
        icon={icons.check}
        label={t('passes.status.noExpiry')}
      />
    );
  }
  const lastDay = parseCalendarDate(validUntil);
  const isThisYear =
    lastDay.getFullYear() === parseCalendarDate(today).getFullYear();
  const date = formatDate(lastDay, {
    day: 'numeric',
    month: 'short',
    ...(!isThisYear && { year: 'numeric' }),
  });
  const count = countDaysBetween(today, validUntil);

  switch (computePassStatus(validUntil, today)) {
    case 'valid':
      return (
        <Tag
          tone="success"
          icon={icons.check}
          label={t('passes.status.validUntil', { date })}
        />
      );
    case 'expiring':
      return (
        <Tag
          tone="warning"
          icon={icons.clock}
          label={
            count === 0
              ? t('passes.status.expiresToday')
              : t('passes.status.expiresIn', { count })
          }
        />
      );
    case 'expired':
      return <Tag tone="error" label={t('passes.status.expired', { date })} />;
  }
}
