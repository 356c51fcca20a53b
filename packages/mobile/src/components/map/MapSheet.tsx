// The sheet of a map screen. It opens as tall as its content, can be dragged
// down to `collapsedHeight`, and moves the floating controls with it.

import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSheetPosition } from '../../hooks/useSheetPosition';
import { spacing } from '../../theme';
import { mapSizes } from '../../theme/map';
import { Sheet, type SheetProps } from '../layout/Sheet';

interface MapSheetProps extends SheetProps {
  collapsedHeight: number;
  leftControl?: ReactNode;
  rightControl?: ReactNode;
}

export function MapSheet({
  collapsedHeight,
  leftControl,
  rightControl,
  onHeightChange,
  ...props
}: PropsWithChildren<MapSheetProps>) {
  const sheetTop = useSheetPosition(onHeightChange);
  const snapPoints = useMemo(() => [collapsedHeight], [collapsedHeight]);
  // The attribution lies between the sheet and the left control.
  const gap = leftControl ? mapSizes.attribution : spacing.md;
  const controlsPosition = useAnimatedStyle(() => ({
    transform: [{ translateY: sheetTop.get() - gap }],
  }));
  return (
    <>
      <Animated.View style={[styles.control, styles.left, controlsPosition]}>
        {leftControl}
      </Animated.View>
      <Animated.View style={[styles.control, styles.right, controlsPosition]}>
        {rightControl}
      </Animated.View>
      <Sheet
        index={1}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', bottom: '100%' },
  left: { left: spacing.lg },
  right: { right: spacing.lg },
});
