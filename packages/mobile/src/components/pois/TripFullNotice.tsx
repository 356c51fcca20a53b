// Says that the trip has its maximum stop count. Renders nothing below that count.

import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { MAX_STOP_COUNT } from '../../store/planning/planSlice';
import { selectIsTripFull } from '../../store/pois/tripChanges';
import { Notice } from '../feedback/Notice';

export function TripFullNotice() {
  const { t } = useTranslation();
  const isTripFull = useAppSelector(selectIsTripFull);
  if (!isTripFull) return null;
  return <Notice text={t('pois.tripFull', { limit: MAX_STOP_COUNT })} />;
}
