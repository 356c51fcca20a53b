// A full screen with a back button, a large title, scrolling content and a
// footer that stays above the keyboard.

import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useToastArea } from '../../context/ToastAreaContext';
import { spacing, typography } from '../../theme';
import { AppText } from '../base/AppText';
import { PageBar } from './PageBar';

const SCROLL_EVENT_INTERVAL_MS = 32;

interface PageProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Replaces the default action, which closes the screen. */
  onBack?(): void;
}

export function Page({
  title,
  subtitle,
  footer,
  onBack,
  children,
}: PropsWithChildren<PageProps>) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastArea(footer ? { bottom: insets.bottom + footerHeight } : {});
  // SafeAreaView finds no provider inside a native modal on iOS.
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    // Without a footer, the content scrolls under the home indicator.
    paddingBottom: footer ? insets.bottom : 0,
    paddingLeft: insets.left,
  };

  return (
    <View
      style={[
        styles.fill,
        safeArea,
        { backgroundColor: colors.groupedBackground },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <PageBar
          title={isTitleHidden ? title : null}
          onBack={onBack ?? (() => navigation.goBack())}
        />
        <ScrollView
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.xl },
          ]}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent: { contentOffset } }) =>
            setIsTitleHidden(contentOffset.y > typography.screenTitle.fontSize)
          }
        >
          <View style={styles.heading}>
            <AppText role="heading" variant="screenTitle">
              {title}
            </AppText>
            {subtitle ? (
              <AppText color="secondaryText">{subtitle}</AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        {footer ? (
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={styles.footer}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  heading: { gap: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
