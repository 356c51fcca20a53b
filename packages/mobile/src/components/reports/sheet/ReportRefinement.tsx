// The Report Sheet's optional second step. A countdown closes the sheet, which
// sends the report; choosing a subtype or a lane restarts it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { REPORT_TYPE_CONFIG } from '../../../config/reportTypes';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { useCountdown } from '../../../hooks/reports/useCountdown';
import { useSendOnClose } from '../../../hooks/reports/useSendOnClose';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../hooks/useStore';
import type {
  ReportLane,
  ReportSubtype,
  ReportType,
} from '../../../services/api.generated';
import { selectIsReportingLocked } from '../../../store/alerts/reporting/speedLock';
import { icons, sizes, spacing } from '../../../theme';
import { reportSizes } from '../../../theme/reports';
import { AppText } from '../../base/AppText';
import { Button } from '../../controls/Button';
import { RadioChips } from '../../controls/RadioChips';
import { SheetHeader } from '../../layout/SheetHeader';
import { CountdownBar } from '../CountdownBar';
import { ReportBadge } from '../ReportBadge';
import { ReportTileGrid } from './ReportTileGrid';

export const SEND_DELAY_S = 6;

export interface ReportChoice {
  type: ReportType;
  subtype: ReportSubtype | null;
  lane: ReportLane | null;
}

interface ReportRefinementProps {
  type: ReportType;
  road: string;
  onSend(choice: ReportChoice): void;
  onCancel(): void;
  onClose(): void;
}

export function ReportRefinement({
  type,
  road,
  onSend,
  onCancel,
  onClose,
}: ReportRefinementProps) {
  const { t } = useTranslation();
  const [subtype, setSubtype] = useState<ReportSubtype | null>(null);
  const [lane, setLane] = useState<ReportLane | null>(null);
  // If the speed lock starts now, the options are hidden and the report is still sent.
  const isLocked = useAppSelector(selectIsReportingLocked);
  const { subtypes, lanes } = REPORT_TYPE_CONFIG[type];
  const name = getAlertLabel(type);
  useSendOnClose(() => onSend({ type, subtype, lane }));
  useAnnouncement(t('reports.sheet.sendingSoon', { name }));
  // On a short screen the options scroll, and Cancel must stay in view.
  const isCompact = useSafeAreaFrame().height < reportSizes.compactScreenHeight;

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={t('reports.sheet.sendNow')}
        icon={icons.send}
        onPress={onClose}
        style={styles.send}
      />
    </View>
  );

  return (
    <>
      <SheetHeader
        title={name}
        subtitle={road}
        leading={<ReportBadge kind={type} size={sizes.badgeLarge} />}
      />
      <SendCountdown key={`${subtype}:${lane}`} onElapsed={onClose} />
      {isCompact && buttons}
      {!isLocked && subtypes.length > 0 && (
        <View style={styles.section}>
          <AppText role="heading" variant="section" color="secondaryText">
            {t('reports.sheet.subtype')}
          </AppText>
          <ReportTileGrid
            tiles={subtypes.map(option => ({
              type,
              subtype: option,
              isSelected: option === subtype,
              onPress: () => setSubtype(option === subtype ? null : option),
            }))}
          />
        </View>
      )}
      {!isLocked && lanes.length > 0 && (
        <View style={styles.section}>
          <AppText role="heading" variant="section" color="secondaryText">
            {t('reports.sheet.lane')}
          </AppText>
          <RadioChips
            label={t('reports.sheet.lane')}
            options={[
              { value: null, label: t('reports.sheet.ownSide') },
              ...lanes.map(value => ({
                value,
                label: t(`reports.lanes.${value}`),
              })),
            ]}
            value={lane}
            onChange={setLane}
          />
        </View>
      )}
      {!isCompact && buttons}
    </>
  );
}

function SendCountdown({ onElapsed }: { onElapsed(): void }) {
  const { t } = useTranslation();
  const seconds = useCountdown(SEND_DELAY_S, onElapsed);
  return (
    <View style={styles.section}>
      <AppText variant="label" color="primaryText" tabular>
        {t('reports.sheet.sendingIn', { seconds })}
      </AppText>
      <CountdownBar remainingS={seconds} durationS={SEND_DELAY_S} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  cancel: { flexGrow: 1, minHeight: sizes.driveTouchTarget },
  send: { flexGrow: 2, flexShrink: 1, minHeight: sizes.driveTouchTarget },
});
