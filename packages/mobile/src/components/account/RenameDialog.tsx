// Asks for a new name. A failed save keeps the dialog and its text.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LABEL_LENGTH } from '../../config/account';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { TextField } from '../controls/TextField';
import { Dialog } from '../feedback/Dialog';
import { ErrorLine } from '../feedback/ErrorLine';

interface RenameDialogProps {
  title: string;
  text?: string;
  initialName: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function RenameDialog({
  initialName,
  onSave,
  onClose,
  ...props
}: RenameDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saving = useAsyncAction(() => onSave(name.trim()).then(onClose));
  const isBlank = name.trim() === '';

  function submitName() {
    setHasSubmitted(true);
    if (!isBlank) void saving.run();
  }

  return (
    <Dialog
      confirmLabel={t('common.save')}
      isLoading={saving.isRunning}
      onConfirm={submitName}
      onCancel={onClose}
      {...props}
    >
      <TextField
        label={t('places.name')}
        error={hasSubmitted && isBlank ? t('places.nameRequired') : null}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        maxLength={MAX_LABEL_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <ErrorLine error={saving.error} />
    </Dialog>
  );
}
