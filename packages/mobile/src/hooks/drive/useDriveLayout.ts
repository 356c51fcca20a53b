// Where Drive's panels go: above and below the map, or beside it in landscape.

import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { driveSizes } from '../../theme/drive';

export function useDriveLayout() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const margins = {
    top: insets.top + spacing.sm,
    right: Math.max(insets.right, spacing.md),
    bottom: Math.max(insets.bottom, spacing.md),
    left: Math.max(insets.left, spacing.md),
  };
  const sidePanelWidth = Math.min(
    driveSizes.sidePanelWidth,
    width / 2 - margins.left
  );
  return {
    width,
    height,
    margins,
    isCompact: height < driveSizes.compactHeight,
    /** On a short upright phone, a third button would reach the banners. */
    hasAudioButton: isLandscape || height >= driveSizes.compactHeight,
    /** The style that confines a panel to the left column; null in portrait. */
    sidePanel: isLandscape
      ? { marginLeft: margins.left, width: sidePanelWidth }
      : null,
    /** How much of the map's left edge the panels cover. */
    coveredLeft: isLandscape ? margins.left + sidePanelWidth : 0,
  };
}
