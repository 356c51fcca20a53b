// One flagged report with its votes, and the decision to keep or remove it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { describeError } from '../../helpers/describeError';
import {
  describeReportPosition,
  getAlertLabel,
} from '../../helpers/reportLabels';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../hooks/useStore';
import {
  useModerateReportMutation,
  type FlaggedReport,
  type ModerationDecision,
} from '../../services/api.generated';
import { toastShown } from '../../store/toastSlice';
import { icons, radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { FigureRow } from '../base/FigureRow';
import { Tag } from '../base/Tag';
import { Button } from '../controls/Button';
import { Dialog } from '../feedback/Dialog';
import { Notice } from '../feedback/Notice';
import { ReportBadge } from '../reports/ReportBadge';

interface FlaggedReportCardProps {
  report: FlaggedReport;
  nowMs: number;
}

export function FlaggedReportCard({ report, nowMs }: FlaggedReportCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatter();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [moderateReport, decision] = useModerateReportMutation();
  const pendingAction =
    decision.isLoading && decision.originalArgs?.moderationDecision.action;
  const name = getAlertLabel(report.type, report.subtype);
  const position = describeReportPosition(report);

  async function sendDecision(action: ModerationDecision['action']) {
    setIsConfirming(false);
    const { error } = await moderateReport({
      reportId: report.id,
      moderationDecision: { action },
    });
    dispatch(
      error
        ? toastShown(describeError(error), 'error')
        : toastShown(t(`admin.moderation.done.${action}`))
    );
  }

  return (
    <View
      role="group"
      aria-label={name}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <View style={styles.header}>
        <ReportBadge kind={report.type} />
        <View style={styles.fill}>
          <AppText role="heading" variant="button">
            {name}
          </AppText>
          {position ? (
            <AppText variant="detail" color="secondaryText">
              {position}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.tags}>
        <Tag
          tone="warning"
          icon={icons.flag}
          label={t('admin.moderation.flags', { count: report.flagCount })}
        />
        <Tag
          icon={icons.clockOutline}
          label={formatAge(nowMs - Date.parse(report.createdAt))}
        />
        {report.reporterName !== null && (
          <Tag icon={icons.account} label={report.reporterName} />
        )}
      </View>
      <FigureRow
        background="groupedBackground"
        figures={[
          {
            value: report.reporterCount,
            caption: t('admin.moderation.reported'),
          },
          { value: report.upVotes, caption: t('admin.moderation.upVotes') },
          { value: report.downVotes, caption: t('admin.moderation.downVotes') },
        ]}
      />
      {report.type === 'closure' && (
        <Notice tone="warning" text={t('admin.moderation.closureNote')} />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          variant="tinted"
          icon={icons.check}
          label={t('admin.moderation.keep')}
          isLoading={pendingAction === 'keep'}
          disabled={decision.isLoading}
          onPress={() => void sendDecision('keep')}
          style={styles.fill}
        />
        <Button
          compact
          variant="destructive"
          icon={icons.delete}
          label={t('admin.moderation.remove')}
          isLoading={pendingAction === 'remove'}
          disabled={decision.isLoading}
          onPress={() => setIsConfirming(true)}
          style={styles.fill}
        />
      </View>
      {isConfirming && (
        <Dialog
          isDestructive
          title={t('admin.moderation.removeTitle')}
          text={t('admin.moderation.removeText')}
          confirmLabel={t('admin.moderation.removeConfirm')}
          onConfirm={() => void sendDecision('remove')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
