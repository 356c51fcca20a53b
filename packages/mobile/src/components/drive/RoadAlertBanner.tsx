// The nearest alert ahead, or "Still there?" just after passing a report. It
// works with and without a route, and renders nothing while there is neither.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { PathAlert } from '../../guidance/alerts';
import { getAlertLabel } from '../../helpers/reportLabels';
import { useDistanceAhead } from '../../hooks/drive/useDistanceAhead';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  passedReportDismissed,
  selectPassedReport,
} from '../../store/driving/guidanceSlice';
import { selectAlertAhead } from '../../store/driving/selectors';
import { ReportBadge } from '../reports/ReportBadge';
import { StillTherePrompt } from '../reports/StillTherePrompt';
import { BannerCard } from './banners/BannerCard';

export function RoadAlertBanner() {
  const dispatch = useAppDispatch();
  const alert = useAppSelector(selectAlertAhead);
  const passedReport = useAppSelector(selectPassedReport);
  const dismissPrompt = useCallback(
    () => dispatch(passedReportDismissed()),
    [dispatch]
  );
  if (passedReport)
    return <StillTherePrompt report={passedReport} onDone={dismissPrompt} />;
  return alert && <AlertAheadCard key={alert.id} alert={alert} />;
}

function AlertAheadCard({ alert }: { alert: PathAlert }) {
  const { kind, offsetM, report } = alert;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatter();
  const timeMs = useCurrentTime();
  const distance = useDistanceAhead(offsetM);
  const name = getAlertLabel(kind, report?.subtype);
  return (
    <BannerCard
      badge={<ReportBadge kind={kind} subtype={report?.subtype} />}
      title={t('drive.alert.title', { name, distance })}
      announcement={name}
      {...(report && {
        detail: t('drive.alert.reporters', {
          count: report.reporterCount,
          age: formatAge(timeMs - Date.parse(report.createdAt)),
        }),
        onPress: () =>
          navigation.navigate('AlertDetail', { reportId: report.id }),
      })}
    />
  );
}
