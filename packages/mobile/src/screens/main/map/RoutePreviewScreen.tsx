// Route Preview: compares the route options and starts the drive.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { LocationNotice } from '../../../components/map/LocationNotice';
import { MapSheet } from '../../../components/map/MapSheet';
import { ItineraryCard } from '../../../components/preview/ItineraryCard';
import { PreviewFooter } from '../../../components/preview/PreviewFooter';
import { PreviewMap } from '../../../components/preview/PreviewMap';
import { RouteList } from '../../../components/preview/RouteList';
import { RouteNotices } from '../../../components/preview/RouteNotices';
import { RouteToggles } from '../../../components/preview/RouteToggles';
import { ScheduleNotice } from '../../../components/preview/ScheduleNotice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { isTransientError } from '../../../services/apiError';
import {
  planClosed,
  selectItinerary,
  selectRoutesError,
  selectSelectedRoute,
} from '../../../store/planning/planSlice';
import { routesRetried } from '../../../store/planning/routeListeners';
import { icons, spacing } from '../../../theme';
import { mapHeightRatios, mapSizes } from '../../../theme/map';

export function RoutePreviewScreen({
  navigation,
}: ScreenProps<'RoutePreview'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const hasRoute = useAppSelector(state => selectSelectedRoute(state) !== null);
  const error = useAppSelector(selectRoutesError);
  const { stops } = useAppSelector(selectItinerary);
  const { previewSheet, previewSheetWithStops } = mapHeightRatios;
  const maxSheetHeight =
    frame.height * (stops.length > 0 ? previewSheetWithStops : previewSheet);
  const [sheetHeight, setSheetHeight] = useState(maxSheetHeight);
  const [cardHeight, setCardHeight] = useState(0);
  const cardTop = insets.top + spacing.sm;

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(planClosed())),
    [navigation, dispatch]
  );

  return (
    <View style={styles.screen}>
      <PreviewMap
        padding={{
          top: cardTop + cardHeight,
          right: mapSizes.floatingButton,
          bottom: sheetHeight,
          left: 0,
        }}
      />
      <View
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[styles.card, { top: cardTop }]}
      >
        <ItineraryCard />
      </View>
      <MapSheet
        collapsedHeight={insets.bottom + mapSizes.collapsedPreviewSheet}
        maxHeight={maxSheetHeight}
        footer={<PreviewFooter />}
        onHeightChange={setSheetHeight}
        rightControl={
          hasRoute && (
            <IconButton
              icon={icons.gasStation}
              label={t('preview.alongRoute')}
              variant="floating"
              size={mapSizes.floatingButton}
              onPress={() =>
                navigation.navigate('AlongRoute', { source: 'preview' })
              }
            />
          )
        }
      >
        <RouteToggles />
        <ErrorLine
          error={error}
          onRetry={
            error && isTransientError(error)
              ? () => dispatch(routesRetried())
              : undefined
          }
        />
        <LocationNotice />
        <ScheduleNotice />
        <RouteNotices />
        <RouteList />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  card: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
