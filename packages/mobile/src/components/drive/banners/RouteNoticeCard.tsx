// Says why the route has just changed.

import { useTranslation } from 'react-i18next';
import { getAlertLabel } from '../../../helpers/reportLabels';
import { useEtaText } from '../../../hooks/drive/useEtaText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch } from '../../../hooks/useStore';
import type { DelayCause } from '../../../services/api.generated';
import type { RouteNotice } from '../../../store/driving/rerouting/reroutingSlice';
import { undoFasterRoute } from '../../../store/driving/rerouting/reroutingThunks';
import { icons, palette } from '../../../theme';
import { driveColors } from '../../../theme/drive';
import { IconBadge } from '../../base/IconBadge';
import { ReportBadge } from '../../reports/ReportBadge';
import { BannerCard } from './BannerCard';

export function RouteNoticeCard({ notice }: { notice: RouteNotice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDuration } = useFormatter();
  const time = useEtaText();

  function describeCause({ type, roadName: road }: DelayCause): string {
    const cause = getAlertLabel(type);
    return road
      ? t('drive.faster.causeOnRoad', { cause, road })
      : t('drive.faster.cause', { cause });
  }

  switch (notice.reason) {
    case 'faster':
      return (
        <BannerCard
          badge={
            <IconBadge
              icon={icons.lightningBolt}
              color={driveColors.fasterRoute}
              iconColor={palette.ink}
            />
          }
          title={t('drive.faster.title', {
            duration: formatDuration(notice.savingS),
          })}
          detail={
            notice.cause
              ? describeCause(notice.cause)
              : t('drive.faster.noCause')
          }
          action={{
            label: t('drive.faster.undo'),
            onPress: () => dispatch(undoFasterRoute()),
          }}
        />
      );
    case 'closure':
    case 'closedWithoutDetour':
      return (
        <BannerCard
          badge={<ReportBadge kind="closure" />}
          title={t('drive.closure.title')}
          detail={
            notice.reason === 'closure'
              ? t('drive.closure.detour', { time })
              : t('drive.closure.noDetour')
          }
        />
      );
    case 'offRoute':
    case 'itinerary':
      return (
        <BannerCard
          badge={<IconBadge icon={icons.directions} color={palette.blue} />}
          title={t('drive.newRoute.title')}
          detail={
            notice.isTollUnavoidable
              ? t('drive.newRoute.tollUnavoidable')
              : t('drive.newRoute.detail', { time })
          }
        />
      );
    default:
      return null;
  }
}
