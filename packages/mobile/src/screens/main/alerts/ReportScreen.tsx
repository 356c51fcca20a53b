// The Report Sheet: choose a type, optionally refine it, and it is sent.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../../components/layout/ModalSheet';
import {
  ReportRefinement,
  type ReportChoice,
} from '../../../components/reports/sheet/ReportRefinement';
import { ReportTypePicker } from '../../../components/reports/sheet/ReportTypePicker';
import {
  CooldownMessage,
  NoPositionMessage,
  SpeedLockMessage,
} from '../../../components/reports/sheet/UnavailableMessages';
import { useAdapters } from '../../../context/AdaptersContext';
import { describeRoad } from '../../../helpers/reportLabels';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useReportCooldown } from '../../../hooks/reports/useReportCooldown';
import {
  useReportPosition,
  type ReportPosition,
} from '../../../hooks/reports/useReportPosition';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import type { ReportType } from '../../../services/api.generated';
import { submitReport } from '../../../store/alerts/reporting/sendReports';
import { selectIsReportingLocked } from '../../../store/alerts/reporting/speedLock';
import { selectIsDriving } from '../../../store/driving/driveSlice';

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useAdapters();
  const requireSignIn = useRequireSignIn();
  const position = useReportPosition();
  const cooldownS = useReportCooldown();
  const isDriving = useAppSelector(selectIsDriving);
  const isLocked = useAppSelector(selectIsReportingLocked);
  const [chosenType, setChosenType] = useState<ReportType | null>(null);

  function closeSheet() {
    // The sheet can be closed already, or covered by the sign-in screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  function chooseType(type: ReportType) {
    system.playHaptic('selection');
    requireSignIn('report', () => setChosenType(type));
  }

  function sendReport(
    choice: ReportChoice,
    { lat, lng, headingDeg }: ReportPosition
  ) {
    void dispatch(
      submitReport({
        ...choice,
        lat,
        lng,
        headingDeg: Math.round(headingDeg ?? 0),
        isHeadingKnown: headingDeg !== null,
      })
    );
  }

  function renderStep() {
    if (isLocked && !chosenType)
      return <SpeedLockMessage onClose={closeSheet} />;
    if (!position) return <NoPositionMessage onClose={closeSheet} />;
    const road =
      describeRoad(position.roadName, position.headingDeg) ??
      t('reports.sheet.currentPosition');
    if (chosenType) {
      return (
        <ReportRefinement
          type={chosenType}
          road={road}
          onSend={choice => sendReport(choice, position)}
          onCancel={() => setChosenType(null)}
          onClose={closeSheet}
        />
      );
    }
    if (cooldownS > 0)
      return <CooldownMessage seconds={cooldownS} onClose={closeSheet} />;
    return (
      <ReportTypePicker
        road={road}
        onChoose={chooseType}
        onClose={closeSheet}
      />
    );
  }

  // A scrim would dim the next maneuver.
  return (
    <ModalSheet label={t('reports.button')} hasScrim={!isDriving}>
      {renderStep()}
    </ModalSheet>
  );
}
