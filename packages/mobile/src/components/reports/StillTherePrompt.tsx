// Asks a driver who has just passed a report whether it is still there.

import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { getAlertLabel } from '../../helpers/reportLabels';
import { useCountdown } from '../../hooks/reports/useCountdown';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  useGetReportQuery,
  type Report,
  type VoteValue,
} from '../../services/api.generated';
import { selectUser } from '../../store/account/sessionSlice';
import { sendQuickVote } from '../../store/alerts/reporting/sendQuickVote';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { radii, shadows, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { CountdownBar } from './CountdownBar';
import { ReportBadge } from './ReportBadge';
import { VoteButtons } from './VoteButtons';

const VISIBLE_DURATION_S = 10;

interface StillTherePromptProps {
  report: Report;
  /** Called after a vote or the timeout, and at once if the driver cannot vote. */
  onDone(): void;
}

export function StillTherePrompt({ report, onDone }: StillTherePromptProps) {
  const canSendVote = useAppSelector(
    state => selectUser(state) !== null && selectIsOnline(state)
  );
  const { currentData: detail, isError } = useGetReportQuery(
    canSendVote ? { reportId: report.id } : skipToken
  );
  const isSkipped =
    !canSendVote ||
    isError ||
    Boolean(detail?.isOwn) ||
    Boolean(detail?.ownVote);
  useEffect(() => {
    if (isSkipped) onDone();
  }, [isSkipped, onDone]);

  if (isSkipped || !detail) return null;
  return <PromptCard key={report.id} report={report} onDone={onDone} />;
}

function PromptCard({ report, onDone }: StillTherePromptProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const name = getAlertLabel(report.type, report.subtype);
  const question = t('reports.vote.question');
  useAnnouncement(`${name}. ${question}`);
  const remainingS = useCountdown(VISIBLE_DURATION_S, onDone);

  function sendVote(value: VoteValue) {
    void dispatch(sendQuickVote(report.id, value));
    onDone();
  }

  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.header}>
        <ReportBadge kind={report.type} />
        <View style={styles.text}>
          <AppText variant="figure">{question}</AppText>
          <AppText variant="detail" color="secondaryText" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </View>
      <VoteButtons onVote={sendVote} />
      <CountdownBar remainingS={remainingS} durationS={VISIBLE_DURATION_S} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
