// The flagged reports that wait for a moderator, those with the most flags first.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlaggedReportCard } from '../../components/admin/FlaggedReportCard';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Page } from '../../components/layout/Page';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useListFlaggedReportsQuery } from '../../services/api.generated';
import { icons, palette, spacing } from '../../theme';

const PAGE_SIZE = 20;

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { data, error, isLoading, refetch } = useListFlaggedReportsQuery(
    undefined,
    { refetchOnMountOrArgChange: true }
  );
  const reports = data?.reports ?? [];
  const nextPageCount = Math.min(PAGE_SIZE, reports.length - visibleCount);

  return (
    <Page
      title={t('admin.moderation.title')}
      subtitle={t('admin.moderation.subtitle')}
    >
      <ErrorLine error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton />}
      {data && reports.length === 0 && (
        <EmptyState
          icon={icons.shieldCheck}
          color={palette.green}
          title={t('admin.moderation.emptyTitle')}
          text={t('admin.moderation.emptyText')}
          action={{
            label: t('admin.moderation.refresh'),
            icon: icons.refresh,
            onPress: refetch,
          }}
        />
      )}
      <View style={styles.cards}>
        {reports.slice(0, visibleCount).map(report => (
          <FlaggedReportCard key={report.id} report={report} nowMs={nowMs} />
        ))}
      </View>
      {nextPageCount > 0 && (
        <Button
          variant="tinted"
          label={t('admin.moderation.showMore', { count: nextPageCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
