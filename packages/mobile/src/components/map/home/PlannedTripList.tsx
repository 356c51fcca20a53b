// The upcoming planned trips. A tap opens one; its button cancels it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatSchedule } from '../../../helpers/planning/plannedTime';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { openSavedPlan } from '../../../store/planning/plannedTrips';
import {
  selectPlannedTrips,
  type PlannedTrip,
} from '../../../store/planning/plannedTripsSlice';
import { icons } from '../../../theme';
import { IconBadge } from '../../base/IconBadge';
import { ListRow } from '../../lists/ListRow';
import { ListSection } from '../../lists/ListSection';
import { CancelTripButton } from '../../preview/CancelTripButton';

export function PlannedTripList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const nowMs = useCurrentTime();
  const trips = useAppSelector(selectPlannedTrips).filter(
    ({ arriveAtMs }) => arriveAtMs > nowMs
  );

  function openTrip({ id, itinerary, plannedTime, departAtMs }: PlannedTrip) {
    dispatch(openSavedPlan({ itinerary, plannedTime, tripId: id }, departAtMs));
    navigation.navigate('RoutePreview');
  }

  if (trips.length === 0) return null;
  return (
    <ListSection title={t('map.plannedTrips')} variant="plain">
      {trips.map(trip => {
        const { name } = trip.itinerary.destination;
        return (
          <ListRow
            key={trip.id}
            leading={<IconBadge icon={icons.calendarClock} />}
            title={name}
            detail={formatSchedule(trip, nowMs, formatter)}
            onPress={() => openTrip(trip)}
            action={
              <CancelTripButton tripId={trip.id} destinationName={name} />
            }
          />
        );
      })}
    </ListSection>
  );
}
