// A planned or past trip. A tap opens it in Route Preview.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../hooks/useStore';
import type { Trip, TripStatus } from '../../services/api.generated';
import { openPlannedTrip } from '../../store/planning/plannedTrips';
import { icons, palette } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { ListRow } from '../lists/ListRow';
import { CancelTripButton } from '../preview/CancelTripButton';

const STATUS_BADGES: Record<TripStatus, { icon: string; color: string }> = {
  planned: { icon: icons.calendarClock, color: palette.blue },
  active: { icon: icons.navigation, color: palette.blue },
  rerouted: { icon: icons.navigation, color: palette.blue },
  arrived: { icon: icons.flagCheckered, color: palette.green },
  cancelled: { icon: icons.mapMarkerOff, color: palette.gray },
};

/** The one time that the row shows: the trip's end, or else its plan. */
function getDisplayedTime({
  status,
  endedAt,
  departAt,
  arriveBy,
  etaAt,
}: Trip) {
  if (endedAt)
    return {
      event: status === 'arrived' ? 'arrived' : 'ended',
      instant: endedAt,
    } as const;
  if (departAt) return { event: 'departure', instant: departAt } as const;
  return { event: 'arrival', instant: arriveBy ?? etaAt } as const;
}

export function TripRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatTime } = useFormatter();
  const name = trip.destinationName || t('map.droppedPin');
  const { event, instant } = getDisplayedTime(trip);
  const timeText = t(`privacy.trips.times.${event}`, {
    date: formatDate(instant),
    time: formatTime(instant),
  });

  return (
    <ListRow
      title={name}
      detail={`${timeText} · ${formatDistance(trip.distanceM)}`}
      leading={<IconBadge {...STATUS_BADGES[trip.status]} />}
      onPress={() => {
        dispatch(openPlannedTrip(trip));
        navigation.navigate('RoutePreview');
      }}
      action={
        trip.status === 'planned' && (
          <CancelTripButton tripId={trip.id} destinationName={name} />
        )
      }
    />
  );
}
