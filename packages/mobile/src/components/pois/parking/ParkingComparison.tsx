// Parking lots with their price and walk, in the order of either.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sortByPrice } from '../../../helpers/pois/poiComparison';
import { describeWalk } from '../../../helpers/pois/poiText';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppSelector } from '../../../hooks/useStore';
import type { NearbyParking } from '../../../services/api.generated';
import { selectPoiFilters } from '../../../store/pois/poiFiltersSlice';
import { Chip } from '../../controls/Chip';
import { ChipRow } from '../../controls/ChipRow';
import { PoiList } from '../PoiList';

const SORT_ORDERS = ['walk', 'price'] as const;

interface ParkingComparisonProps {
  /** Sorted by walking distance. */
  lots: NearbyParking[];
  maxRowCount?: number;
  pendingId?: string | null;
  onPressLot(lot: NearbyParking): void;
}

export function ParkingComparison({
  lots,
  onPressLot,
  ...listProps
}: ParkingComparisonProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const filters = useAppSelector(selectPoiFilters);
  const [sortOrder, setSortOrder] = useState<'walk' | 'price'>('walk');
  return (
    <View>
      {lots.length > 1 && (
        <ChipRow>
          {SORT_ORDERS.map(order => (
            <Chip
              key={order}
              role="radio"
              label={t(`pois.sortOrders.${order}`)}
              isSelected={order === sortOrder}
              onPress={() => setSortOrder(order)}
            />
          ))}
        </ChipRow>
      )}
      <PoiList
        label={t('pois.parking.lots')}
        pois={sortOrder === 'price' ? sortByPrice(lots, filters) : lots}
        describePoi={lot => describeWalk(lot, formatter)}
        onPressPoi={onPressLot}
        {...listProps}
      />
    </View>
  );
}
