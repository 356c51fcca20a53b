// Shows the store's toast on the focused screen until its timeout.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import {
  ToastAreaContext,
  type ToastArea,
} from '../../context/ToastAreaContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastDismissed, type Toast } from '../../store/toastSlice';
import { icons, radii, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

const VISIBLE_DURATION_MS = 4000;

const TONE_ICONS = {
  success: icons.checkCircle,
  info: icons.information,
  error: icons.alertCircle,
};

export function ToastHost({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const toast = useAppSelector(state => state.toast.current);
  const [area, setArea] = useState<ToastArea>({});
  const keyboardHeight = useKeyboardHeight();
  return (
    <>
      <ToastAreaContext value={setArea}>{children}</ToastAreaContext>
      {isFocused && toast && (
        <ToastView
          key={toast.id}
          toast={toast}
          area={area}
          keyboardHeight={keyboardHeight}
        />
      )}
    </>
  );
}

interface ToastViewProps {
  toast: Toast;
  area: ToastArea;
  keyboardHeight: number;
}

function ToastView({ toast, area, keyboardHeight }: ToastViewProps) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const {
    bottom = insets.bottom + spacing.lg,
    left = insets.left + spacing.lg,
    right = insets.right + spacing.lg,
  } = area;
  useAnnouncement(toast.text);
  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      VISIBLE_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [dispatch]);

  return (
    <View
      testID="toast"
      style={[
        styles.container,
        { bottom: bottom + keyboardHeight, left, right },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Icon path={TONE_ICONS[toast.tone]} color={colors.background} />
        <AppText variant="label" color="background" style={styles.text}>
          {toast.text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.contentWidth,
    minHeight: sizes.driveTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  text: { flexShrink: 1 },
});
