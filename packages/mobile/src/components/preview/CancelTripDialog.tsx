// Asks before it cancels a planned trip and its reminder.

import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { cancelPlannedTrip } from '../../store/planning/plannedTrips';
import { toastShown } from '../../store/toastSlice';
import { Dialog } from '../feedback/Dialog';

interface CancelTripDialogProps {
  tripId: string;
  destinationName: string;
  onClose(): void;
}

export function CancelTripDialog({
  tripId,
  destinationName,
  onClose,
}: CancelTripDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function cancelTrip() {
    onClose();
    dispatch(cancelPlannedTrip(tripId));
    dispatch(toastShown(t('map.tripCancelled')));
  }

  return (
    <Dialog
      isDestructive
      title={t('map.cancelTripTitle')}
      text={t('map.cancelTripText', { name: destinationName })}
      confirmLabel={t('map.cancelTripConfirm')}
      cancelLabel={t('map.keepTrip')}
      onConfirm={cancelTrip}
      onCancel={onClose}
    />
  );
}
