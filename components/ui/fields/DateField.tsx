import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useFormatter, useMessages } from '@/context/locale';
import { usePlatformViews } from '@/context/platformViews';
import type { ErrorCode } from '@/domain/errors';
import { useSheet } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { commonMessages } from '@/i18n/messages/common';

import { PressableField } from './PressableField';

interface DateFieldProps {
  label: string;
  value: string | null;
  errorCode?: ErrorCode;
  onChange: (date: string) => void;
}

export function DateField({ label, value, errorCode, onChange }: DateFieldProps): ReactElement {
  const { datePicker } = usePlatformViews();
  const { formatDate } = useFormatter();
  const messages = useMessages(commonMessages);
  const today = useToday();
  const sheet = useSheet();
  const [calendarDate, setCalendarDate] = useState(today);

  function openPicker(): void {
    if ('openDialog' in datePicker) return datePicker.openDialog({ value: value ?? today, onChange });
    setCalendarDate(value ?? today);
    sheet.open();
  }

  function confirmDate(): void {
    onChange(calendarDate);
    sheet.close();
  }

  return (
    <>
      <PressableField
        label={label}
        valueText={value ? formatDate(value) : messages.chooseDate}
        errorCode={errorCode}
        onPress={openPicker}
      />
      {'Calendar' in datePicker && (
        <Sheet sheet={sheet} title={label} footer={<Button label={messages.done} onPress={confirmDate} />}>
          <datePicker.Calendar value={calendarDate} onChange={setCalendarDate} />
        </Sheet>
      )}
    </>
  );
}
