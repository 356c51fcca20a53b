// Chips that select one of several values, and wrap onto further lines.

import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';

interface RadioChipsProps<Value extends string | null> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function RadioChips<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: RadioChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
