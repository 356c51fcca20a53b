// The sheet of an active drive. Collapsed, it shows the estimate, the trip bar
// and the audio controls; expanded, the trip's details too.

import type BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useToastArea } from '../../../context/ToastAreaContext';
import { useDriveLayout } from '../../../hooks/drive/useDriveLayout';
import { icons, sizes, spacing } from '../../../theme';
import { driveSizes } from '../../../theme/drive';
import { IconButton } from '../../controls/IconButton';
import { Sheet } from '../../layout/Sheet';
import { AudioControls } from './AudioControls';
import { TripBar } from './TripBar';
import { TripDetails } from './TripDetails';
import { TripEstimate } from './TripEstimate';

/** The details mount once the sheet has risen by this fraction of its travel. */
const DETAILS_THRESHOLD = 0.02;
const TOAST_INSET = spacing.lg + sizes.driveTouchTarget + spacing.sm;

interface DriveSheetProps {
  collapsedHeight: number;
  expandedHeight: number;
  isAudioShown: boolean;
  /** Reports the height that the collapsed content needs. */
  onCollapsedHeightChange(height: number): void;
  onShowOverview(): void;
  onEnd(): void;
}

export function DriveSheet({
  collapsedHeight,
  expandedHeight,
  isAudioShown,
  onCollapsedHeightChange,
  onShowOverview,
  onEnd,
}: DriveSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coveredLeft, hasAudioButton, margins, sidePanel, width } =
    useDriveLayout();
  // Between the two buttons, a toast hides no guidance and no control.
  useToastArea({
    bottom:
      collapsedHeight - driveSizes.sheetHandleHeight - sizes.driveTouchTarget,
    left: (sidePanel ? margins.left : 0) + TOAST_INSET,
    right: (sidePanel ? width - coveredLeft : 0) + TOAST_INSET,
  });
  const sheet = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight]
  );
  const animatedIndex = useSharedValue(0);
  const [isExpanded, setIsExpanded] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > DETAILS_THRESHOLD,
    (isRaised, wasRaised) => {
      if (isRaised !== wasRaised) scheduleOnRN(setIsExpanded, isRaised);
    }
  );

  return (
    <Sheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animatedIndex={animatedIndex}
      style={sidePanel}
    >
      <View
        style={styles.header}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen under another one can report an empty layout.
          if (layout.height === 0) return;
          onCollapsedHeightChange(
            driveSizes.sheetHandleHeight + layout.height + margins.bottom
          );
        }}
      >
        <View style={styles.summary}>
          <IconButton
            icon={icons.magnify}
            label={t('drive.searchAlongRoute')}
            size={sizes.driveTouchTarget}
            onPress={() =>
              navigation.navigate('AlongRoute', { source: 'drive' })
            }
          />
          <TripEstimate
            isExpanded={isExpanded}
            onPress={() => sheet.current?.snapToIndex(isExpanded ? 0 : 1)}
          />
          <IconButton
            icon={icons.close}
            label={t('drive.end.label')}
            variant="destructive"
            size={sizes.driveTouchTarget}
            onPress={onEnd}
          />
        </View>
        <TripBar />
        {isAudioShown && <AudioControls />}
      </View>
      {isExpanded && !hasAudioButton && !isAudioShown && <AudioControls />}
      {isExpanded && (
        <TripDetails
          onShowOverview={() => {
            sheet.current?.collapse();
            onShowOverview();
          }}
          onAddStop={() => {
            sheet.current?.collapse();
            navigation.navigate('Search', { purpose: 'stop', source: 'drive' });
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center' },
});
