// Guides the driver along the active route, and shows a summary on arrival.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DriveMap } from '../../../components/drive/DriveMap';
import { GuidancePanels } from '../../../components/drive/GuidancePanels';
import { ArrivalSheet } from '../../../components/drive/sheet/ArrivalSheet';
import { useCameraMode } from '../../../hooks/drive/useCameraMode';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { selectIsDriving } from '../../../store/driving/driveSlice';
import {
  selectTripSummary,
  tripSummaryDismissed,
} from '../../../store/driving/guidanceSlice';
import { driveSizes } from '../../../theme/drive';

export function DriveScreen({ navigation }: ScreenProps<'Drive'>) {
  const dispatch = useAppDispatch();
  const isDriving = useAppSelector(selectIsDriving);
  const summary = useAppSelector(selectTripSummary);
  const isFocused = useIsFocused();
  const { coveredLeft, margins, sidePanel } = useDriveLayout();
  const [cameraMode, setCameraMode] = useCameraMode();
  const [bannerHeight, setBannerHeight] = useState(
    driveSizes.initialBannerHeight
  );
  const [sheetHeight, setSheetHeight] = useState(driveSizes.initialSheetHeight);

  // A screen above Drive can prevent its own removal, so Drive closes on focus.
  useEffect(() => {
    if (isDriving || summary) return;
    if (isFocused) navigation.goBack();
    else navigation.popTo('Drive');
  }, [isDriving, isFocused, navigation, summary]);
  useEffect(() => () => void dispatch(tripSummaryDismissed()), [dispatch]);

  const bannerBottom = margins.top + bannerHeight;
  const coveredEdges = sidePanel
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
        coveredEdges={coveredEdges}
        onUserMove={() => setCameraMode(isDriving ? 'free' : 'following')}
      />
      {isDriving && (
        <GuidancePanels
          coveredEdges={coveredEdges}
          sheetHeight={sheetHeight}
          cameraMode={cameraMode}
          onCameraModeChange={setCameraMode}
          onBannerHeightChange={setBannerHeight}
          onSheetHeightChange={setSheetHeight}
        />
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
