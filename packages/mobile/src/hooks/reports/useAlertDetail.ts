// One alert: its live copy from the store, and the driver's relation to it.

import {
  useGetReportQuery,
  type Report,
  type ReportDetail,
} from '../../services/api.generated';
import { isApiError } from '../../services/apiError';
import { hasEnded, isExpired } from '../../store/alerts/live/reportsSlice';
import { useCurrentTime } from '../useCurrentTime';
import { useAppSelector } from '../useStore';

interface AlertDetail {
  report: Report | undefined;
  detail: ReportDetail | undefined;
  isEnded: boolean;
  error: unknown;
  refetch(): void;
}

export function useAlertDetail(reportId: string): AlertDetail {
  const nowMs = useCurrentTime();
  const liveReport = useAppSelector(state => state.reports.byId[reportId]);
  const {
    currentData: detail,
    error,
    refetch,
  } = useGetReportQuery({ reportId }, { refetchOnMountOrArgChange: true });
  const report = liveReport ?? detail;
  const isEnded =
    [liveReport, detail].some(copy => copy && hasEnded(copy)) ||
    (report !== undefined && isExpired(report, nowMs)) ||
    (isApiError(error) && error.code === 'not_found');
  return { report, detail, isEnded, error, refetch };
}
