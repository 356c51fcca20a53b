// An alert's type, position, age, reporter count and votes.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeReportPosition,
  getAlertLabel,
} from '../../../helpers/reportLabels';
import { MINUTE_MS } from '../../../helpers/units';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Report } from '../../../services/api.generated';
import { icons, sizes, spacing } from '../../../theme';
import { FigureRow } from '../../base/FigureRow';
import { Tag } from '../../base/Tag';
import { SheetHeader } from '../../layout/SheetHeader';
import { ReportBadge } from '../ReportBadge';

interface AlertSummaryProps {
  report: Report;
  onClose(): void;
}

export function AlertSummary({ report, onClose }: AlertSummaryProps) {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const { reporterCount, reporterName, upVotes, downVotes } = report;
  const ageMs = useCurrentTime() - Date.parse(report.createdAt);
  const isFlagged = report.status === 'flagged';
  return (
    <>
      <SheetHeader
        title={getAlertLabel(report.type, report.subtype)}
        subtitle={describeReportPosition(report)}
        leading={<ReportBadge kind={report.type} size={sizes.badgeLarge} />}
        onClose={onClose}
      />
      <FigureRow
        figures={[
          ageMs < MINUTE_MS
            ? {
                value: t('reports.detail.now'),
                caption: t('reports.detail.justReported'),
              }
            : { value: formatElapsed(ageMs), caption: t('reports.detail.ago') },
          {
            value: reporterCount,
            caption: t('reports.detail.reporters', { count: reporterCount }),
          },
          {
            value: upVotes,
            caption: t('reports.detail.confirmed', { count: upVotes }),
          },
        ]}
      />
      {(reporterName !== null || downVotes > 0 || isFlagged) && (
        <View style={styles.tags}>
          {reporterName !== null && (
            <Tag
              icon={icons.account}
              label={t('reports.detail.reportedBy', { name: reporterName })}
            />
          )}
          {downVotes > 0 && (
            <Tag
              icon={icons.thumbDown}
              label={t('reports.detail.disputed', { count: downVotes })}
            />
          )}
          {isFlagged && (
            <Tag
              tone="warning"
              icon={icons.flag}
              label={t('reports.detail.underReview')}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
