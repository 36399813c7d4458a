import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getControl, getTopLayer, launchApp, pressButtons, typeText } from '@/test/support/appDriver';
import { createTestPhone } from '@/test/support/testPhone';

it('a date field takes the local day from the native picker', async () => {
  const lateEvening = new Date(2027, 2, 1, 23, 30);
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) =>
      onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, lateEvening),
    );
  await launchApp(await createTestPhone(), '/editor?type=quote');
  await pressButtons('Issue date');
  if (Platform.OS === 'ios') {
    act(() => void screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, lateEvening));
    await pressButtons('Done');
  }
  expect(getControl('Issue date, Mar 1, 2027')).toBeVisible();
});

it('a select field in a sheet takes the value from the native picker', async () => {
  await launchApp(await createTestPhone(), '/editor?type=quote');
  await pressButtons('Add item');
  await typeText('Description', 'Labor');
  await typeText('Unit price', '0');
  if (Platform.OS === 'ios') await pressButtons('Unit');
  act(() => void getTopLayer().UNSAFE_getByType(Picker).props.onValueChange('h'));
  if (Platform.OS === 'ios') await pressButtons('Done');
  await pressButtons('Done');
  expect(getControl('Labor, 1 h × $0.00')).toBeVisible();
});
