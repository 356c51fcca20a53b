// Asks before a tap on End, or Android's back button, stops the guidance.

import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDriveItinerary } from '../../store/driving/driveSlice';
import { endDrive } from '../../store/driving/driveThunks';
import { Dialog } from '../feedback/Dialog';

export function EndDriveDialog({ onCancel }: { onCancel(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const destination = useAppSelector(
    state => selectDriveItinerary(state)?.destination.name
  );
  return (
    <Dialog
      title={t('drive.end.title')}
      text={t('drive.end.text', { destination })}
      confirmLabel={t('drive.end.confirm')}
      cancelLabel={t('drive.end.cancel')}
      isDestructive
      onConfirm={() => dispatch(endDrive())}
      onCancel={onCancel}
    />
  );
}
