// Map: the home screen, with live traffic, alerts and the way into a trip.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { RoadAlertBanner } from '../../../components/drive/RoadAlertBanner';
import { Speedometer } from '../../../components/drive/Speedometer';
import { CommuteShortcuts } from '../../../components/map/home/CommuteShortcuts';
import { CoverageNotice } from '../../../components/map/home/CoverageNotice';
import {
  HomeMap,
  type CameraTarget,
} from '../../../components/map/home/HomeMap';
import { PlannedTripList } from '../../../components/map/home/PlannedTripList';
import { RecentPlaceList } from '../../../components/map/home/RecentPlaceList';
import { SearchButton } from '../../../components/map/home/SearchButton';
import { StartPointRow } from '../../../components/map/home/StartPointRow';
import { LocationNotice } from '../../../components/map/LocationNotice';
import { MapSheet } from '../../../components/map/MapSheet';
import { ReportButton } from '../../../components/reports/ReportButton';
import { TrafficNotLivePill } from '../../../components/reports/TrafficNotLivePill';
import { useDriveRedirect } from '../../../hooks/map/useDriveRedirect';
import type { ScreenProps } from '../../../navigation/types';
import { icons, spacing } from '../../../theme';
import { mapHeightRatios, mapSizes } from '../../../theme/map';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const isDriving = useDriveRedirect();
  // Under Drive, a second map would only use memory and repeat its banners.
  if (isDriving) return null;
  return <MapContent onOpenMenu={() => navigation.navigate('Menu')} />;
}

function MapContent({ onOpenMenu }: { onOpenMenu(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const collapsedHeight = insets.bottom + mapSizes.collapsedMapSheet;
  const [sheetHeight, setSheetHeight] = useState(collapsedHeight);
  const [target, setTarget] = useState<CameraTarget>('driver');

  return (
    <View style={styles.screen}>
      <HomeMap
        target={target}
        padding={{ top: insets.top, bottom: sheetHeight }}
        onUserMove={() => setTarget('none')}
      />
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <View style={styles.banners}>
          <RoadAlertBanner />
          <TrafficNotLivePill />
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={icons.menu}
            label={t('map.menu')}
            variant="floating"
            size={mapSizes.floatingButton}
            onPress={onOpenMenu}
          />
          <IconButton
            icon={target === 'driver' ? icons.crosshairsGps : icons.crosshairs}
            label={t('map.locate')}
            variant="floating"
            color={target === 'driver' ? 'primaryText' : 'text'}
            size={mapSizes.floatingButton}
            onPress={() => setTarget('driver')}
          />
        </View>
      </View>
      <MapSheet
        collapsedHeight={collapsedHeight}
        maxHeight={frame.height * mapHeightRatios.mapSheet}
        onHeightChange={setSheetHeight}
        leftControl={<Speedometer />}
        rightControl={<ReportButton />}
      >
        <SearchButton />
        <LocationNotice />
        <CoverageNotice onShowRegion={() => setTarget('region')} />
        <StartPointRow />
        <CommuteShortcuts />
        <PlannedTripList />
        <RecentPlaceList />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banners: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  buttons: { gap: spacing.md },
});
