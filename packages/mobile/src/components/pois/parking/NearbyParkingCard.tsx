// The lots around a destination that was just reached. A tap drives to one.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickPosition } from '../../../helpers/positions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppDispatch } from '../../../hooks/useStore';
import {
  useListNearbyParkingQuery,
  type LatLng,
  type Poi,
} from '../../../services/api.generated';
import { driveToParking } from '../../../store/pois/tripChanges';
import { icons, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { ErrorLine } from '../../feedback/ErrorLine';
import { Notice } from '../../feedback/Notice';
import { ListSkeleton } from '../../lists/ListSkeleton';
import { ParkingComparison } from './ParkingComparison';

const MAX_ROW_COUNT = 3;

export function NearbyParkingCard({ destination }: { destination: LatLng }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data, error, isLoading, refetch } = useListNearbyParkingQuery(
    pickPosition(destination)
  );
  const lots = data?.pois ?? [];
  const [chosenId, setChosenId] = useState<string | null>(null);
  const departure = useAsyncAction((lot: Poi) => {
    setChosenId(lot.id);
    return dispatch(driveToParking(lot));
  });

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="figure">
          {t('pois.parking.title')}
        </AppText>
        {lots.length > 0 && (
          <AppText variant="detail" color="secondaryText">
            {t('pois.parking.hint')}
          </AppText>
        )}
      </View>
      <ErrorLine error={error} onRetry={refetch} />
      <ErrorLine error={departure.error} />
      {isLoading && <ListSkeleton rowCount={MAX_ROW_COUNT} />}
      {data && lots.length === 0 && (
        <Notice icon={icons.parking} text={t('pois.parking.empty')} />
      )}
      {lots.length > 0 && (
        <ParkingComparison
          lots={lots}
          maxRowCount={MAX_ROW_COUNT}
          pendingId={departure.isRunning ? chosenId : null}
          onPressLot={departure.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
