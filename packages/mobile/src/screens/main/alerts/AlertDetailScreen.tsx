// One alert from the map, with its votes and its flag.

import { useTranslation } from 'react-i18next';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Notice } from '../../../components/feedback/Notice';
import { ModalSheet } from '../../../components/layout/ModalSheet';
import { SheetHeader } from '../../../components/layout/SheetHeader';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { AlertSummary } from '../../../components/reports/detail/AlertSummary';
import { AlertVoting } from '../../../components/reports/detail/AlertVoting';
import { FlagControl } from '../../../components/reports/detail/FlagControl';
import { useAlertDetail } from '../../../hooks/reports/useAlertDetail';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScreenProps } from '../../../navigation/types';
import { icons } from '../../../theme';

export function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { report, detail, isEnded, error, refetch } = useAlertDetail(reportId);
  const closeSheet = () => navigation.goBack();
  useAnnouncement(isEnded ? t('reports.detail.ended') : null);

  function renderActions() {
    if (isEnded)
      return (
        <Notice icon={icons.checkCircle} text={t('reports.detail.ended')} />
      );
    if (!report)
      return error ? (
        <ErrorLine error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={2} />
      );
    return (
      <>
        <AlertVoting reportId={reportId} detail={detail} />
        {!detail?.isOwn && (
          <FlagControl
            reportId={reportId}
            hasFlagged={detail?.hasFlagged ?? false}
          />
        )}
      </>
    );
  }

  return (
    <ModalSheet label={t('reports.detail.title')} hasScrim={false}>
      {report ? (
        <AlertSummary report={report} onClose={closeSheet} />
      ) : (
        <SheetHeader title={t('reports.detail.title')} onClose={closeSheet} />
      )}
      {renderActions()}
    </ModalSheet>
  );
}
