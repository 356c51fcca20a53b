// Deletes a saved place after confirmation.

import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import {
  useDeleteSavedPlaceMutation,
  type SavedPlace,
} from '../../services/api.generated';
import { toastShown } from '../../store/toastSlice';
import { DestructiveDialog } from '../feedback/DestructiveDialog';

interface DeletePlaceDialogProps {
  place: SavedPlace;
  onClose(): void;
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletePlace] = useDeleteSavedPlaceMutation();
  const { id: placeId, label } = place;

  async function confirmDeletion() {
    await deletePlace({ placeId }).unwrap();
    dispatch(toastShown(t('places.deleted', { label })));
  }

  return (
    <DestructiveDialog
      title={t('places.deleteTitle', { label })}
      text={t('places.deleteText')}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
