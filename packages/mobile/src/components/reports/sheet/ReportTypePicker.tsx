// The Report Sheet's first step: one tile for each type that the country allows.

import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ReportType } from '../../../services/api.generated';
import {
  passengerCleared,
  selectIsPassenger,
} from '../../../store/alerts/reporting/passengerSlice';
import { selectAllowedReportTypes } from '../../../store/alerts/selectors';
import { icons } from '../../../theme';
import { Notice } from '../../feedback/Notice';
import { SheetHeader } from '../../layout/SheetHeader';
import { QueuedReportsNotice } from './QueuedReportsNotice';
import { ReportTileGrid } from './ReportTileGrid';

interface ReportTypePickerProps {
  road: string;
  onChoose(type: ReportType): void;
  onClose(): void;
}

export function ReportTypePicker({
  road,
  onChoose,
  onClose,
}: ReportTypePickerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const types = useAppSelector(selectAllowedReportTypes);
  const isPassenger = useAppSelector(selectIsPassenger);
  return (
    <>
      <SheetHeader
        title={t('reports.sheet.title')}
        subtitle={road}
        onClose={onClose}
      />
      <QueuedReportsNotice />
      <ReportTileGrid
        tiles={types.map(type => ({ type, onPress: () => onChoose(type) }))}
      />
      {isPassenger && (
        <Notice
          icon={icons.seatPassenger}
          text={t('reports.sheet.passengerActive')}
          action={{
            label: t('reports.sheet.driver'),
            onPress: () => dispatch(passengerCleared()),
          }}
        />
      )}
    </>
  );
}
