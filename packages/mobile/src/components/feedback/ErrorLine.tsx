// The reason that a call failed, in the driver's words, with Retry.

import { useTranslation } from 'react-i18next';
import { describeError } from '../../helpers/describeError';
import { Notice } from './Notice';

interface ErrorLineProps {
  /** Nothing is rendered while it is undefined or null. */
  error: unknown;
  onRetry?(): void;
}

export function ErrorLine({ error, onRetry }: ErrorLineProps) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      text={describeError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
