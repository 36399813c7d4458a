import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '@/context/platformViews';
import { formatCalendarDate, parseCalendarDate } from '@/domain/calendarDate';

/** The imperative API, because the Android component reopens whenever a callback's identity changes. */
export function openDateDialog({ value, onChange }: DatePickerProps): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: parseCalendarDate(value),
    onValueChange: (_event, date) => onChange(formatCalendarDate(date)),
  });
}
