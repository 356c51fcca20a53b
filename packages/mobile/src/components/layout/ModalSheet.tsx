// A sheet that is a route of its own, above the previous screen. Dragging it
// down or tapping outside it closes the route.

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useDriveLayout } from '../../hooks/drive/useDriveLayout';
import { spacing } from '../../theme';
import { Sheet, type SheetProps } from './Sheet';

interface ModalSheetProps extends SheetProps {
  /** Read by screen readers. */
  label: string;
  /** False leaves the screen behind the sheet at full brightness. */
  hasScrim?: boolean;
}

export function ModalSheet({
  label,
  hasScrim = true,
  ...props
}: PropsWithChildren<ModalSheetProps>) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { coveredLeft, margins, sidePanel } = useDriveLayout();
  const closeRoute = () => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={closeRoute}
      style={StyleSheet.absoluteFill}
    >
      {hasScrim && (
        <Animated.View
          entering={FadeIn}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      )}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={closeRoute}
        style={StyleSheet.absoluteFill}
      />
      <Sheet
        enablePanDownToClose
        onClose={closeRoute}
        // In landscape, the next maneuver stays visible beside the sheet.
        style={
          sidePanel && {
            marginLeft: coveredLeft + spacing.sm,
            marginRight: margins.right,
          }
        }
        {...props}
      />
    </View>
  );
}
