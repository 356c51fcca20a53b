// Asks whether to discard unsaved changes. Renders nothing until `guard` blocks
// a navigation.

import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

interface DiscardDialogProps {
  guard: DiscardGuard;
  title: string;
  text: string;
}

export function DiscardDialog({ guard, ...props }: DiscardDialogProps) {
  const { t } = useTranslation();
  if (!guard.needsConfirmation) return null;
  return (
    <Dialog
      isDestructive
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
      {...props}
    />
  );
}
