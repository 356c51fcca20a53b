// A few short statements, each beside its icon.

import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconBadge } from '../base/IconBadge';

interface BenefitListProps {
  benefits: { icon: string; text: string }[];
}

export function BenefitList({ benefits }: BenefitListProps) {
  return (
    <View style={styles.list}>
      {benefits.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <IconBadge icon={icon} size={sizes.badgeSmall} />
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingVertical: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
