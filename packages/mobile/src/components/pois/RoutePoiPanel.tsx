// The list of stops along the route, with its filters and its empty states.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { POI_KINDS } from '../../config/pois';
import { describeDetour } from '../../helpers/pois/poiText';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RoutePoi } from '../../services/api.generated';
import {
  poiFiltersChanged,
  selectPoiFilters,
} from '../../store/pois/poiFiltersSlice';
import { selectIsTripFull } from '../../store/pois/tripChanges';
import { icons, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { SegmentedControl } from '../controls/SegmentedControl';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorLine } from '../feedback/ErrorLine';
import { SheetHeader } from '../layout/SheetHeader';
import { ListSkeleton } from '../lists/ListSkeleton';
import { CATEGORY_ICONS } from '../search/placeCategories';
import { PoiFilterBar } from './PoiFilterBar';
import { PoiList } from './PoiList';
import { TripFullNotice } from './TripFullNotice';

interface RoutePoiPanelProps {
  /** Undefined before the first result. */
  unfilteredPois: RoutePoi[] | undefined;
  pois: RoutePoi[];
  error: unknown;
  onRetry(): void;
  onPressPoi(poiId: string): void;
  onSearch(): void;
  onClose(): void;
}

export function RoutePoiPanel({
  unfilteredPois,
  pois,
  error,
  onRetry,
  onPressPoi,
  onSearch,
  onClose,
}: RoutePoiPanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { kind } = useAppSelector(selectPoiFilters);
  const isTripFull = useAppSelector(selectIsTripFull);
  const searchAction = {
    label: t('pois.searchOther'),
    icon: icons.magnify,
    onPress: onSearch,
  };
  const clearFilterAction = {
    label: t('pois.noMatch.action'),
    onPress: () =>
      dispatch(
        poiFiltersChanged({ connectorType: null, isFastChargingOnly: false })
      ),
  };

  function renderResult() {
    const icon = CATEGORY_ICONS[kind];
    if (!unfilteredPois) return error ? null : <ListSkeleton rowCount={4} />;
    if (unfilteredPois.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={t(`pois.emptyTitle.${kind}`)}
          text={t('pois.emptyText')}
          action={isTripFull ? undefined : searchAction}
        />
      );
    }
    if (pois.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={t('pois.noMatch.title')}
          text={t('pois.noMatch.text')}
          action={clearFilterAction}
        />
      );
    }
    return (
      <>
        <PoiList
          label={t('pois.title')}
          pois={pois}
          describePoi={poi => describeDetour(poi, formatter)}
          onPressPoi={poi => onPressPoi(poi.id)}
        />
        {!isTripFull && <Button variant="secondary" {...searchAction} />}
      </>
    );
  }

  return (
    <>
      <SheetHeader title={t('pois.title')} onClose={onClose} />
      <TripFullNotice />
      <SegmentedControl
        options={POI_KINDS.map(value => ({
          value,
          label: t(`pois.kinds.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        value={kind}
        onChange={value => dispatch(poiFiltersChanged({ kind: value }))}
      />
      <View style={styles.result}>
        {unfilteredPois?.length !== 0 && (
          <PoiFilterBar key={kind} pois={unfilteredPois ?? []} />
        )}
        <ErrorLine error={error} onRetry={onRetry} />
        {renderResult()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ result: { gap: spacing.xs } });
