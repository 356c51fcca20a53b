// Rows separated by hairlines, under an optional heading, on a card or plain.

import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from '../base/AppText';

interface ListSectionProps {
  title?: string;
  footnote?: string;
  variant?: 'card' | 'plain';
}

export function ListSection({
  title,
  footnote,
  variant = 'card',
  children,
}: PropsWithChildren<ListSectionProps>) {
  const { colors } = useTheme();
  const isCard = variant === 'card';
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title ? (
        <AppText
          role="heading"
          variant="section"
          color="secondaryText"
          style={isCard && styles.inset}
        >
          {title}
        </AppText>
      ) : null}
      <View
        style={
          isCard && [
            styles.card,
            styles.inset,
            { backgroundColor: colors.card },
          ]
        }
      >
        {rows.map((row, index) => (
          <View
            key={row.key}
            style={
              index > 0 && [styles.separated, { borderTopColor: colors.border }]
            }
          >
            {row}
          </View>
        ))}
      </View>
      {footnote ? (
        <AppText
          variant="detail"
          color="secondaryText"
          style={isCard && styles.inset}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { borderRadius: radii.lg },
  inset: { paddingHorizontal: spacing.lg },
  separated: { borderTopWidth: StyleSheet.hairlineWidth },
});
