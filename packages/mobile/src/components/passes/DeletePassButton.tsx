// Deletes a pass after confirmation.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useDeletePassMutation, type Pass } from '../../services/api.generated';
import { toastShown } from '../../store/toastSlice';
import { icons } from '../../theme';
import { Button } from '../controls/Button';
import { DestructiveDialog } from '../feedback/DestructiveDialog';

interface DeletePassButtonProps {
  pass: Pass;
  onDeleted(): void;
}

export function DeletePassButton({ pass, onDeleted }: DeletePassButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletePass] = useDeletePassMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deletePass({ passId: pass.id }).unwrap();
    dispatch(toastShown(t('passes.editor.deleted')));
    onDeleted();
  }

  return (
    <>
      <Button
        variant="destructive"
        icon={icons.trashCan}
        label={t('passes.editor.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DestructiveDialog
          title={t('passes.editor.deleteTitle', { label: pass.label })}
          text={t('passes.editor.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
