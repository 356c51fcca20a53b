// The bottom sheet that holds a screen's task. It is as tall as its content,
// and the content scrolls once it reaches `maxHeight`.

import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useSheetPosition } from '../../hooks/useSheetPosition';
import { radii, shadows, sizes, spacing } from '../../theme';
import { SheetFooter, SheetFooterContext } from './SheetFooter';

export interface SheetProps extends Omit<
  BottomSheetProps,
  'children' | 'footerComponent' | 'onChange'
> {
  ref?: Ref<BottomSheet>;
  maxHeight?: number;
  footer?: ReactNode;
  /** Reports the visible height whenever the sheet settles. */
  onHeightChange?(height: number): void;
}

export function Sheet({
  maxHeight,
  footer,
  onHeightChange,
  children,
  ...props
}: PropsWithChildren<SheetProps>) {
  const insets = useSafeAreaInsets();
  const position = useSheetPosition(onHeightChange);
  return (
    <SheetFooterContext value={footer}>
      <BottomSheet
        // By default the sheet is one accessibility element that hides its content.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        maxDynamicContentSize={maxHeight}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        footerComponent={footer ? SheetFooter : undefined}
        animatedPosition={position}
        {...props}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          enableFooterMarginAdjustment={Boolean(footer)}
        >
          <View
            style={[
              styles.content,
              !footer && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetFooterContext>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background }]}
    />
  );
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.strongBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    ...shadows.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: sizes.sheetHandleWidth,
    height: spacing.xs,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
