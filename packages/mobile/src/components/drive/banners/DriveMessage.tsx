// The one message under the maneuver: a location problem first, then a change
// of route, then an alert.

import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { selectLocationAccess } from '../../../store/driving/locationSlice';
import {
  selectRerouteFailure,
  selectRouteNotice,
} from '../../../store/driving/rerouting/reroutingSlice';
import {
  selectIsGpsLost,
  selectIsOffRoute,
} from '../../../store/driving/selectors';
import { icons, palette } from '../../../theme';
import { IconBadge } from '../../base/IconBadge';
import { RoadAlertBanner } from '../RoadAlertBanner';
import { BannerCard } from './BannerCard';
import { RouteNoticeCard } from './RouteNoticeCard';

export function DriveMessage() {
  const isLocationDenied = useAppSelector(
    state => selectLocationAccess(state) === 'denied'
  );
  const isGpsLost = useAppSelector(selectIsGpsLost);
  const isOffRoute = useAppSelector(selectIsOffRoute);
  const notice = useAppSelector(selectRouteNotice);
  if (isLocationDenied) return <LocationOffCard />;
  if (isGpsLost) return <GpsLostCard />;
  if (isOffRoute) return <OffRouteCard />;
  if (notice) return <RouteNoticeCard notice={notice} />;
  return <RoadAlertBanner />;
}

function LocationOffCard() {
  const { t } = useTranslation();
  const { location } = useAdapters();
  return (
    <BannerCard
      badge={<IconBadge icon={icons.crosshairsOff} color={palette.deepRed} />}
      title={t('drive.locationOff.title')}
      detail={t('drive.locationOff.detail')}
      action={{
        label: t('drive.locationOff.action'),
        onPress: () => location.openSettings(),
      }}
    />
  );
}

function GpsLostCard() {
  const { t } = useTranslation();
  return (
    <BannerCard
      badge={<IconBadge icon={icons.satelliteVariant} color={palette.slate} />}
      title={t('drive.gpsLost.title')}
      detail={t('drive.gpsLost.detail')}
    />
  );
}

function OffRouteCard() {
  const { t } = useTranslation();
  const failure = useAppSelector(state =>
    selectIsOnline(state) ? selectRerouteFailure(state) : 'unreachable'
  );
  return failure ? (
    <BannerCard
      badge={<IconBadge icon={icons.mapMarkerOff} color={palette.orange} />}
      title={t('drive.offRoute.title')}
      detail={t(`drive.offRoute.${failure}`)}
    />
  ) : (
    <BannerCard
      badge={<IconBadge icon={icons.autorenew} color={palette.blue} />}
      title={t('drive.rerouting.title')}
      detail={t('drive.rerouting.detail')}
    />
  );
}
