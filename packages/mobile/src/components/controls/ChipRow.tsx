// One line of chips that scrolls sideways, out to the edges of the screen.

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView does not scroll inside a sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme';

export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
