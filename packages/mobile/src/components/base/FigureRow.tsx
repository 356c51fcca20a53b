// A row of figures, each with its caption.

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, type Colors } from '../../theme';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: { value: string | number; caption: string }[];
  background?: keyof Colors;
}

export function FigureRow({ figures, background = 'surface' }: FigureRowProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors[background] }]}>
      {figures.map(({ value, caption }) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={`${value} ${caption}`}
          style={styles.figure}
        >
          <AppText variant="figure" centered>
            {value}
          </AppText>
          <AppText variant="detail" color="secondaryText" centered>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
});
