// The card that every message under the maneuver shares.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radii, shadows, sizes, spacing } from '../../../theme';
import { AppText } from '../../base/AppText';
import { Touchable } from '../../controls/Touchable';

interface BannerCardProps {
  badge: ReactNode;
  title: string;
  detail?: string | null;
  /** What screen readers announce, when `title` changes too often for that. */
  announcement?: string;
  action?: { label: string; onPress(): void };
  onPress?(): void;
}

export function BannerCard({
  badge,
  title,
  detail,
  announcement = title,
  action,
  onPress,
}: BannerCardProps) {
  const { colors } = useTheme();
  useAnnouncement(announcement);
  const content = (
    <>
      {badge}
      <View style={styles.text}>
        <AppText variant="button" tabular numberOfLines={2}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="secondaryText" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="button" color="primaryText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.floating,
    flexDirection: 'row',
    alignSelf: 'stretch',
    borderRadius: radii.sheet,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.driveTouchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.driveTouchTarget,
    paddingRight: spacing.lg,
  },
});
