// Along your route: fuel, charging and parking ahead, on the map and as a list.

import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/layout/Sheet';
import { NextTurnBar } from '../../../components/pois/NextTurnBar';
import { PoiDetailPanel } from '../../../components/pois/PoiDetailPanel';
import { PoiMap } from '../../../components/pois/PoiMap';
import { RoutePoiPanel } from '../../../components/pois/RoutePoiPanel';
import { decodePath, slicePath } from '../../../guidance/geometry';
import { applyPoiFilters } from '../../../helpers/pois/poiComparison';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useRoutePois } from '../../../hooks/pois/useRoutePois';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectPoiFilters } from '../../../store/pois/poiFiltersSlice';
import { selectTripRoute } from '../../../store/pois/tripChanges';
import { sizes, spacing } from '../../../theme';
import { poiHeightRatios } from '../../../theme/pois';

export function AlongRouteScreen({
  navigation,
  route: {
    params: { source },
  },
}: ScreenProps<'AlongRoute'>) {
  const isFocused = useIsFocused();
  const geometry = useAppSelector(state => selectTripRoute(state)?.geometry);
  const filters = useAppSelector(selectPoiFilters);
  const result = useRoutePois(filters.kind);
  const pois = useMemo(
    () => applyPoiFilters(result.pois ?? [], filters),
    [result.pois, filters]
  );
  const pointsAhead = useMemo(() => {
    const path = geometry ? decodePath(geometry) : null;
    return path && slicePath(path, result.searchStartM, path.lengthM);
  }, [geometry, result.searchStartM]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPoi = pois.find(({ id }) => id === selectedId);

  const { coveredLeft, height, isCompact, margins, sidePanel } =
    useDriveLayout();
  const listHeight =
    height * poiHeightRatios[isCompact ? 'compactListSheet' : 'listSheet'];
  const snapPoints = useMemo(() => [listHeight, '100%'], [listHeight]);
  const [sheetHeight, setSheetHeight] = useState(listHeight);
  const barHeight = source === 'drive' ? sizes.driveTouchTarget : 0;

  // Android's back button closes the open stop first.
  usePreventRemove(selectedPoi !== undefined, ({ data: { action } }) =>
    action.type === 'GO_BACK'
      ? setSelectedId(null)
      : navigation.dispatch(action)
  );
  useEffect(() => {
    if (!geometry && isFocused && navigation.isFocused()) navigation.pop();
  }, [geometry, isFocused, navigation]);

  function closeScreen() {
    if (navigation.isFocused()) navigation.pop();
  }

  if (!pointsAhead) return null;
  return (
    <View style={styles.screen}>
      <PoiMap
        pois={pois}
        selectedPoi={selectedPoi}
        contextPoints={pointsAhead}
        padding={{
          top: margins.top + barHeight,
          bottom: sidePanel ? margins.bottom : sheetHeight,
          left: coveredLeft,
        }}
        onPressPoi={setSelectedId}
      />
      <NextTurnBar
        style={{
          top: margins.top,
          right: margins.right,
          left: coveredLeft + spacing.md,
        }}
      />
      {selectedPoi ? (
        <Sheet key="detail" onHeightChange={setSheetHeight} style={sidePanel}>
          <PoiDetailPanel
            poi={selectedPoi}
            onTripChange={closeScreen}
            onClose={() => setSelectedId(null)}
          />
        </Sheet>
      ) : (
        <Sheet
          key="list"
          index={sidePanel ? 1 : 0}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          onHeightChange={setSheetHeight}
          style={sidePanel}
        >
          <RoutePoiPanel
            unfilteredPois={result.pois}
            pois={pois}
            error={result.error}
            onRetry={result.refetch}
            onPressPoi={setSelectedId}
            onSearch={() =>
              navigation.replace('Search', { purpose: 'stop', source })
            }
            onClose={closeScreen}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
