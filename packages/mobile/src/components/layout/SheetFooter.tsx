// The actions that stay at the bottom of a sheet while its content scrolls.

import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useToastArea } from '../../context/ToastAreaContext';
import { sizes, spacing } from '../../theme';

/** `footerComponent` takes no custom props, and a new component would remount. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps) {
  const { colors } = useTheme();
  const content = useContext(SheetFooterContext);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  useToastArea({ bottom: paddingBottom + sizes.button + spacing.md });
  return (
    <BottomSheetFooter {...props}>
      <View
        style={[
          styles.footer,
          { backgroundColor: colors.background, paddingBottom },
        ]}
      >
        {content}
      </View>
    </BottomSheetFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
