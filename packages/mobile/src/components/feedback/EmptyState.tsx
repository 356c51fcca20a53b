// An illustration, one sentence and one action, in place of an empty list.

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';
import { RoadsideIllustration } from './RoadsideIllustration';

interface EmptyStateProps {
  /** Shown on the illustration's road sign. */
  icon: string;
  color?: string;
  title: string;
  text: string;
  action?: { label: string; icon?: string; onPress(): void };
}

export function EmptyState({
  icon,
  color,
  title,
  text,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <RoadsideIllustration icon={icon} signColor={color} />
      <AppText role="heading" variant="figure" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {text}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
