// The compact iOS picker, which is its own field.

import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from '../../context/ThemeContext';
import type { DatePickerProps } from '../types';

export function IosDatePicker({ onChange, ...props }: DatePickerProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...props}
      display="compact"
      themeVariant={colorScheme}
      accentColor={colors.primary}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}
