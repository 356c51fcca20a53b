// The user's planned and past trips.

import { useTranslation } from 'react-i18next';
import { TripRow } from '../../../components/account/TripRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { ListSection } from '../../../components/lists/ListSection';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { DeleteHistoryRow } from '../../../components/settings/privacy/DeleteHistoryRow';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { useListTripsQuery } from '../../../services/api.generated';
import { changePrivacySetting } from '../../../store/account/privacyThunks';
import { selectUser } from '../../../store/account/sessionSlice';
import { icons } from '../../../theme';

export function TripHistoryScreen({ navigation }: ScreenProps<'TripHistory'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { currentData, error, isLoading, refetch } = useListTripsQuery(
    undefined,
    { skip: !user, refetchOnMountOrArgChange: true }
  );
  const trips = currentData?.trips ?? [];
  const plannedTrips = trips
    .filter(trip => trip.status === 'planned')
    .sort(
      (first, second) => Date.parse(first.etaAt) - Date.parse(second.etaAt)
    );
  const pastTrips = trips.filter(trip => trip.status !== 'planned');

  return (
    <Page title={t('privacy.trips.title')}>
      {!user && (
        <EmptyState
          icon={icons.mapMarkerPath}
          title={t('privacy.trips.guestTitle')}
          text={t('privacy.trips.guestText')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {user && !user.keepHistory && (
        <Notice
          text={t('privacy.trips.historyOff')}
          action={{
            label: t('privacy.trips.turnOn'),
            onPress: () => dispatch(changePrivacySetting('keepHistory', true)),
          }}
        />
      )}
      <ErrorLine error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton />}
      {currentData && trips.length === 0 && (
        <EmptyState
          icon={icons.mapMarkerPath}
          title={t('privacy.trips.emptyTitle')}
          text={t('privacy.trips.emptyText')}
          action={{
            label: t('privacy.trips.plan'),
            onPress: () =>
              navigation.navigate('Search', { purpose: 'destination' }),
          }}
        />
      )}
      {plannedTrips.length > 0 && (
        <ListSection title={t('privacy.trips.planned')}>
          {plannedTrips.map(trip => (
            <TripRow key={trip.id} trip={trip} />
          ))}
        </ListSection>
      )}
      {pastTrips.length > 0 && (
        <>
          <ListSection title={t('privacy.trips.past')}>
            {pastTrips.map(trip => (
              <TripRow key={trip.id} trip={trip} />
            ))}
          </ListSection>
          <ListSection>
            <DeleteHistoryRow />
          </ListSection>
        </>
      )}
    </Page>
  );
}
