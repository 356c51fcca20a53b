// Deletes past trips and recent places after confirmation.

import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../hooks/useStore';
import { deleteHistory } from '../../../store/account/privacyThunks';
import { icons } from '../../../theme';
import { DestructiveRow } from '../DestructiveRow';

export function DeleteHistoryRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <DestructiveRow
      icon={icons.trashCan}
      label={t('privacy.deleteHistory.action')}
      question={t('privacy.deleteHistory.title')}
      explanation={t('privacy.deleteHistory.text')}
      onConfirm={() => dispatch(deleteHistory())}
    />
  );
}
