import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useLocale } from '@/context/locale';
import type { DatePickerProps } from '@/context/platformViews';
import { usePalette } from '@/context/theme';
import { formatCalendarDate, parseCalendarDate } from '@/domain/calendarDate';

export function InlineCalendar({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={useLocale().language}
      accentColor={usePalette().link}
      style={{ alignSelf: 'center' }}
      value={parseCalendarDate(value)}
      onValueChange={(_event, date) => onChange(formatCalendarDate(date))}
    />
  );
}
