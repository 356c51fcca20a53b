// A dialog that runs a request on confirmation. It closes when the request
// succeeds, and stays open with the reason when it fails.

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Dialog } from './Dialog';
import { ErrorLine } from './ErrorLine';

interface DestructiveDialogProps {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function DestructiveDialog({
  onConfirm,
  onClose,
  ...props
}: DestructiveDialogProps) {
  const confirmation = useAsyncAction(() => onConfirm().then(onClose));
  return (
    <Dialog
      isDestructive
      isLoading={confirmation.isRunning}
      onConfirm={confirmation.run}
      onCancel={onClose}
      {...props}
    >
      <ErrorLine error={confirmation.error} />
    </Dialog>
  );
}
