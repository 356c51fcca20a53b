// One stop: its prices or connectors, and the two ways to add it to the trip.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPriceOutdated } from '../../helpers/pois/fuelPrices';
import {
  describeDetour,
  getPoiName,
  getShortAddress,
} from '../../helpers/pois/poiText';
import { isSamePosition } from '../../helpers/positions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RoutePoi } from '../../services/api.generated';
import {
  addPoiAsStop,
  selectIsTripFull,
  selectTripItinerary,
  setPoiAsDestination,
} from '../../store/pois/tripChanges';
import { icons, sizes, spacing } from '../../theme';
import { IconBadge } from '../base/IconBadge';
import { Tag } from '../base/Tag';
import { Button } from '../controls/Button';
import { SheetHeader } from '../layout/SheetHeader';
import { CATEGORY_ICONS } from '../search/placeCategories';
import { PoiFacts } from './PoiFacts';
import { PriceUpdateButton } from './prices/PriceUpdateButton';
import { TripFullNotice } from './TripFullNotice';

interface PoiDetailPanelProps {
  poi: RoutePoi;
  onTripChange(): void;
  onClose(): void;
}

export function PoiDetailPanel({
  poi,
  onTripChange,
  onClose,
}: PoiDetailPanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { stops } = useAppSelector(selectTripItinerary);
  const timeMs = useCurrentTime();
  const hasOutdatedPrice = poi.fuelPrices?.some(price =>
    isPriceOutdated(price, timeMs)
  );
  const isStop = stops.some(stop => isSamePosition(stop, poi));
  const isTripFull = useAppSelector(selectIsTripFull);
  const addition = useAsyncAction(async () => {
    if (await dispatch(addPoiAsStop(poi))) onTripChange();
  });
  const replacement = useAsyncAction(async () => {
    if (await dispatch(setPoiAsDestination(poi))) onTripChange();
  });

  return (
    <>
      <SheetHeader
        title={getPoiName(poi)}
        subtitle={getShortAddress(poi)}
        leading={
          <IconBadge icon={CATEGORY_ICONS[poi.kind]} size={sizes.badgeLarge} />
        }
        onClose={onClose}
      />
      <View style={styles.tags}>
        <Tag
          label={describeDetour(poi, formatter)}
          tone="primary"
          icon={icons.navigation}
        />
        {isStop && (
          <Tag label={t('pois.isStop')} tone="success" icon={icons.check} />
        )}
        {hasOutdatedPrice && (
          <Tag
            label={t('pois.outdated')}
            tone="warning"
            icon={icons.clockOutline}
          />
        )}
        {poi.isCustomersOnly && <Tag label={t('pois.customersOnly')} />}
      </View>
      <View>
        <PoiFacts poi={poi} />
        {poi.kind === 'fuel' && <PriceUpdateButton station={poi} />}
      </View>
      <TripFullNotice />
      <View style={styles.actions}>
        <Button
          label={t('pois.replaceDestination')}
          variant="secondary"
          disabled={addition.isRunning}
          isLoading={replacement.isRunning}
          onPress={replacement.run}
          style={styles.action}
        />
        <Button
          label={t('pois.addStop')}
          icon={icons.plus}
          disabled={isStop || isTripFull || replacement.isRunning}
          isLoading={addition.isRunning}
          onPress={addition.run}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1 },
});
