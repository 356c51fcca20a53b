// Android has one dialog for a date and another for a time, so each has a field.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet, View } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { AppText } from '../../components/base/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { radii, sizes, spacing } from '../../theme';
import type { DatePickerProps } from '../types';

const DATE_FORMATS: Record<
  DatePickerProps['mode'],
  Intl.DateTimeFormatOptions
> = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  datetime: { weekday: 'short', day: 'numeric', month: 'short' },
};

export function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatter();

  const renderField = (dialogMode: 'date' | 'time', text: string) => (
    <Touchable
      aria-label={`${accessibilityLabel}, ${text}`}
      style={[styles.field, { backgroundColor: colors.control }]}
      onPress={() =>
        DateTimePickerAndroid.open({
          mode: dialogMode,
          value,
          minimumDate,
          maximumDate,
          is24Hour: uses24HourClock(),
          onValueChange: (_, date) => onChange(date),
        })
      }
    >
      <AppText variant="row">{text}</AppText>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      {renderField('date', formatDate(value, DATE_FORMATS[mode]))}
      {mode === 'datetime' && renderField('time', formatTime(value))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
});
