// Says how many reports are waiting to be sent. Renders nothing without any.

import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useStore';
import { selectQueuedCount } from '../../../store/alerts/reporting/queueSlice';
import { icons } from '../../../theme';
import { Notice } from '../../feedback/Notice';

export function QueuedReportsNotice() {
  const { t } = useTranslation();
  const count = useAppSelector(selectQueuedCount);
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={icons.cloudUpload}
      text={t('reports.waiting', { count })}
    />
  );
}
