// A sheet that is a route of its own, above the previous screen. Dragging it
// down or tapping outside it closes the route.

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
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
  const insets = useSafeAreaInsets();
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
        style={{ marginLeft: insets.left, marginRight: insets.right }}
        {...props}
      />
    </View>
  );
}
