// The banners, controls and sheet over the map of an active drive. Their state
// ends with that drive.

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { CameraMode } from '../../hooks/drive/useCameraMode';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { useAppSelector } from '../../hooks/useStore';
import type { MapPadding } from '../../platform/map/types';
import { spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { DriveControls } from './controls/DriveControls';
import { DriveBanners } from './DriveBanners';
import { EndDriveDialog } from './EndDriveDialog';
import { DriveSheet } from './sheet/DriveSheet';

interface GuidancePanelsProps {
  /** The edges of the map that the banner and the collapsed sheet cover. */
  coveredEdges: MapPadding;
  sheetHeight: number;
  cameraMode: CameraMode;
  onCameraModeChange(mode: CameraMode): void;
  onBannerHeightChange(height: number): void;
  onSheetHeightChange(height: number): void;
}

export function GuidancePanels({
  coveredEdges,
  sheetHeight,
  cameraMode,
  onCameraModeChange,
  onBannerHeightChange,
  onSheetHeightChange,
}: GuidancePanelsProps) {
  const { height, isCompact, margins, sidePanel } = useDriveLayout();
  const isAudioAppLinked = useAppSelector(
    state => state.preferences.isAudioAppLinked
  );
  const [isAudioShown, setIsAudioShown] = useState(
    isAudioAppLinked && !isCompact
  );
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const expandedSheetTop = sidePanel
    ? margins.top
    : coveredEdges.top + spacing.sm;

  usePreventRemove(true, () => setIsConfirmingEnd(true));

  return (
    <>
      <DriveControls
        edges={{
          left: coveredEdges.left + spacing.md,
          right: margins.right,
          bottom: coveredEdges.bottom + mapSizes.attribution,
        }}
        isFollowing={cameraMode === 'following'}
        isAudioShown={isAudioShown}
        onRecenter={() => onCameraModeChange('following')}
        onToggleAudio={() => setIsAudioShown(!isAudioShown)}
      />
      <DriveBanners onManeuverHeightChange={onBannerHeightChange} />
      <DriveSheet
        collapsedHeight={sheetHeight}
        expandedHeight={height - expandedSheetTop}
        isAudioShown={isAudioShown}
        onCollapsedHeightChange={onSheetHeightChange}
        onShowOverview={() => onCameraModeChange('overview')}
        onEnd={() => setIsConfirmingEnd(true)}
      />
      {isConfirmingEnd && (
        <EndDriveDialog onCancel={() => setIsConfirmingEnd(false)} />
      )}
    </>
  );
}
