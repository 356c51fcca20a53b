// The maneuver banner and the messages: under it in portrait, and beside it in
// landscape.

import { StyleSheet, View } from 'react-native';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { spacing } from '../../theme';
import { TrafficNotLivePill } from '../reports/TrafficNotLivePill';
import { DriveMessage } from './banners/DriveMessage';
import { ManeuverBanner } from './maneuver/ManeuverBanner';

export function DriveBanners({
  onManeuverHeightChange,
}: {
  onManeuverHeightChange(height: number): void;
}) {
  const {
    margins: { top, right, left },
    sidePanel,
  } = useDriveLayout();
  return (
    <View
      style={[
        styles.container,
        sidePanel && styles.sideBySide,
        { top, right, left },
      ]}
    >
      <View
        style={sidePanel && { width: sidePanel.width }}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen under another one can report an empty layout.
          if (layout.height > 0) onManeuverHeightChange(layout.height);
        }}
      >
        <ManeuverBanner />
      </View>
      <View style={[styles.messages, sidePanel && styles.besideBanner]}>
        <DriveMessage />
        <TrafficNotLivePill />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  messages: { gap: spacing.sm, pointerEvents: 'box-none' },
  besideBanner: { flex: 1 },
});
