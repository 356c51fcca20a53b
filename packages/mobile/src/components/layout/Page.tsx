// A full screen with a back button, a large title, scrolling content and a
// footer that stays above the keyboard.

import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { icons, iconSizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconButton } from '../controls/IconButton';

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <SafeAreaView
      style={[styles.fill, { backgroundColor: colors.groupedBackground }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <IconButton
          icon={icons.chevronLeft}
          iconSize={iconSizes.xl}
          label={t('common.back')}
          variant="plain"
          color="primaryText"
          onPress={onBack ?? (() => navigation.goBack())}
          style={styles.back}
        />
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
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
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { margin: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
