import '../../../dev/testing/native/nativeMocks';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { startTestApp } from '../../../dev/testing/startTestApp';
import { AppProviders } from '../../context/AppProviders';
import { AndroidDatePicker } from '../datePicker/AndroidDatePicker';
import { IosDatePicker } from '../datePicker/IosDatePicker';
import type { DatePickerProps } from '../types';

const VALUE = new Date(2027, 2, 1, 8, 0);
const PICKED_VALUE = new Date(2027, 2, 1, 9, 30);

async function renderPicker(
  Picker: ComponentType<DatePickerProps>,
  mode: DatePickerProps['mode']
) {
  const { adapters, store } = await startTestApp();
  const onChange = jest.fn();
  render(
    <AppProviders adapters={adapters} store={store}>
      <Picker
        mode={mode}
        value={VALUE}
        accessibilityLabel="Leave at"
        onChange={onChange}
      />
    </AppProviders>
  );
  return onChange;
}

test('the iOS picker reports the picked date', async () => {
  const onChange = await renderPicker(IosDatePicker, 'datetime');
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    PICKED_VALUE
  );
  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});

test('the Android time field reports what its dialog picks', async () => {
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) =>
      onValueChange?.(
        { nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 0 } },
        PICKED_VALUE
      )
    );
  const onChange = await renderPicker(AndroidDatePicker, 'datetime');
  fireEvent.press(screen.getByLabelText('Leave at, 08:00'));
  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', value: VALUE })
  );
  expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
});

test('an Android date picker has no time field', async () => {
  await renderPicker(AndroidDatePicker, 'date');
  expect(screen.getByRole('button')).toHaveTextContent(/2027/);
});
