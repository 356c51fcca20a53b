// Parking just outside a restricted zone. The chosen lot becomes the destination.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Sheet } from '../../../components/layout/Sheet';
import { SheetHeader } from '../../../components/layout/SheetHeader';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { ParkingComparison } from '../../../components/pois/parking/ParkingComparison';
import { PoiMap } from '../../../components/pois/PoiMap';
import { pickPosition } from '../../../helpers/positions';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { useListNearbyParkingQuery } from '../../../services/api.generated';
import { selectItinerary } from '../../../store/planning/planSlice';
import { setPoiAsDestination } from '../../../store/pois/tripChanges';
import { icons } from '../../../theme';
import { poiHeightRatios } from '../../../theme/pois';

export function ZoneParkingScreen({
  navigation,
  route: {
    params: { near },
  },
}: ScreenProps<'ZoneParking'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const maxSheetHeight = useSafeAreaFrame().height * poiHeightRatios.listSheet;
  const [sheetHeight, setSheetHeight] = useState(maxSheetHeight);
  const { destination } = useAppSelector(selectItinerary);
  const { data, error, isLoading, refetch } = useListNearbyParkingQuery({
    ...pickPosition(near),
    outsideZones: true,
    walkToLat: destination?.lat,
    walkToLng: destination?.lng,
  });
  const lots = useMemo(() => data?.pois ?? [], [data]);
  const contextPoints = useMemo(
    () => [near, destination ?? near],
    [near, destination]
  );

  function chooseLot(lotId: string) {
    const lot = lots.find(({ id }) => id === lotId);
    if (!lot || !navigation.isFocused()) return;
    void dispatch(setPoiAsDestination(lot));
    navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <PoiMap
        pois={lots}
        contextPoints={contextPoints}
        padding={{ top: insets.top, bottom: sheetHeight }}
        onPressPoi={chooseLot}
      />
      <Sheet maxHeight={maxSheetHeight} onHeightChange={setSheetHeight}>
        <SheetHeader
          title={t('pois.zone.title')}
          subtitle={
            destination && t('pois.zone.subtitle', { name: destination.name })
          }
          onClose={navigation.goBack}
        />
        <ErrorLine error={error} onRetry={refetch} />
        {isLoading && <ListSkeleton />}
        {data && lots.length === 0 && (
          <EmptyState
            icon={icons.parking}
            title={t('pois.zone.emptyTitle')}
            text={t('pois.zone.emptyText')}
            action={{ label: t('pois.zone.back'), onPress: navigation.goBack }}
          />
        )}
        {lots.length > 0 && (
          <ParkingComparison
            lots={lots}
            onPressLot={({ id }) => chooseLot(id)}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
