// The states in which the Report Sheet cannot take a report.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../context/AdaptersContext';
import { useCountdown } from '../../../hooks/reports/useCountdown';
import { useLocationPermissionAction } from '../../../hooks/useLocationPermissionAction';
import { useAppDispatch } from '../../../hooks/useStore';
import { passengerDeclared } from '../../../store/alerts/reporting/passengerSlice';
import { icons } from '../../../theme';
import { QueuedReportsNotice } from './QueuedReportsNotice';
import { SheetMessage } from './SheetMessage';

/** The lock covers the map, so it closes without a second tap from the driver. */
export const LOCK_VISIBLE_DURATION_S = 15;

interface MessageProps {
  onClose(): void;
}

export function SpeedLockMessage({ onClose }: MessageProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useAdapters();
  useCountdown(LOCK_VISIBLE_DURATION_S, onClose);
  return (
    <SheetMessage
      icon={icons.steering}
      title={t('reports.sheet.lockedTitle')}
      text={t('reports.sheet.lockedText')}
      action={{
        label: t('reports.sheet.passenger'),
        icon: icons.seatPassenger,
        onPress: () => dispatch(passengerDeclared(clock.getTimeMs())),
      }}
      onClose={onClose}
    />
  );
}

export function CooldownMessage({
  seconds,
  onClose,
}: MessageProps & { seconds: number }) {
  const { t } = useTranslation();
  return (
    <SheetMessage
      icon={icons.timerSand}
      title={t('reports.sheet.cooldownTitle')}
      text={t('reports.sheet.cooldownText', { seconds })}
      onClose={onClose}
    >
      <QueuedReportsNotice />
    </SheetMessage>
  );
}

export function NoPositionMessage({ onClose }: MessageProps) {
  const { t } = useTranslation();
  const permissionAction = useLocationPermissionAction();
  if (!permissionAction) {
    return (
      <SheetMessage
        icon={icons.crosshairsQuestion}
        title={t('reports.sheet.searchingTitle')}
        text={t('reports.sheet.searchingText')}
        onClose={onClose}
      />
    );
  }
  return (
    <SheetMessage
      icon={icons.mapMarkerOff}
      title={t('reports.sheet.noPermissionTitle')}
      text={t('reports.sheet.noPermissionText')}
      action={permissionAction}
      onClose={onClose}
    />
  );
}
