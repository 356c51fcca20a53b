// Guides the driver along the active route, and sums up the trip on arrival.

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DriveControls } from '../../../components/drive/controls/DriveControls';
import { DriveBanners } from '../../../components/drive/DriveBanners';
import { DriveMap } from '../../../components/drive/DriveMap';
import { EndDriveDialog } from '../../../components/drive/EndDriveDialog';
import { ArrivalSheet } from '../../../components/drive/sheet/ArrivalSheet';
import { DriveSheet } from '../../../components/drive/sheet/DriveSheet';
import { useCameraMode } from '../../../hooks/drive/useCameraMode';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectIsDriving } from '../../../store/driving/driveSlice';
import {
  selectTripSummary,
  tripSummaryDismissed,
} from '../../../store/driving/guidanceSlice';
import { spacing } from '../../../theme';
import { driveSizes } from '../../../theme/drive';
import { mapSizes } from '../../../theme/map';

export function DriveScreen({ navigation }: ScreenProps<'Drive'>) {
  const dispatch = useAppDispatch();
  const isDriving = useAppSelector(selectIsDriving);
  const summary = useAppSelector(selectTripSummary);
  const isAudioAppLinked = useAppSelector(
    state => state.preferences.isAudioAppLinked
  );
  const { coveredLeft, height, isCompact, margins, sidePanel } =
    useDriveLayout();
  const [cameraMode, setCameraMode] = useCameraMode();
  const [isAudioShown, setIsAudioShown] = useState(
    isAudioAppLinked && !isCompact
  );
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [bannerHeight, setBannerHeight] = useState(
    driveSizes.initialBannerHeight
  );
  const [sheetHeight, setSheetHeight] = useState(driveSizes.initialSheetHeight);

  usePreventRemove(isDriving, () => setIsConfirmingEnd(true));
  useEffect(() => {
    if (!isDriving && !summary) navigation.popTo('Map');
  }, [isDriving, navigation, summary]);
  useEffect(() => () => void dispatch(tripSummaryDismissed()), [dispatch]);

  const bannerBottom = margins.top + bannerHeight;
  const covered = sidePanel
    ? {
        top: 0,
        right: margins.right,
        bottom: margins.bottom,
        left: coveredLeft,
      }
    : {
        top: isDriving ? bannerBottom : margins.top,
        right: 0,
        bottom: sheetHeight,
        left: 0,
      };

  return (
    <View style={styles.screen}>
      <DriveMap
        cameraMode={cameraMode}
        covered={covered}
        onUserMove={() => setCameraMode(isDriving ? 'free' : 'following')}
      />
      {isDriving && (
        <>
          <DriveControls
            edges={{
              left: covered.left + spacing.md,
              right: margins.right,
              bottom: covered.bottom + mapSizes.attribution,
            }}
            isFollowing={cameraMode === 'following'}
            isAudioShown={isAudioShown}
            onRecenter={() => setCameraMode('following')}
            onToggleAudio={() => setIsAudioShown(!isAudioShown)}
          />
          <DriveBanners onManeuverHeightChange={setBannerHeight} />
          <DriveSheet
            collapsedHeight={sheetHeight}
            expandedHeight={
              height - (sidePanel ? margins.top : bannerBottom + spacing.sm)
            }
            isAudioShown={isAudioShown}
            onCollapsedHeightChange={setSheetHeight}
            onShowOverview={() => setCameraMode('overview')}
            onEnd={() => setIsConfirmingEnd(true)}
          />
          {isConfirmingEnd && (
            <EndDriveDialog onCancel={() => setIsConfirmingEnd(false)} />
          )}
        </>
      )}
      {summary && (
        <ArrivalSheet
          summary={summary}
          onHeightChange={setSheetHeight}
          onDone={() => dispatch(tripSummaryDismissed())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
