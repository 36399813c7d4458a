import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/ui/fields/DateField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { IconButton } from '@/components/ui/IconButton';
import { listOptions } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { PERIOD_KINDS, type PeriodSelection } from '@/domain/period';
import { summaryMessages } from '@/i18n/messages/summary';

interface PeriodPickerProps {
  selection: PeriodSelection;
  onChange: (change: Partial<PeriodSelection>) => void;
}

export function PeriodPicker({
  selection: { kind, year, customPeriod },
  onChange,
}: PeriodPickerProps): ReactElement {
  const messages = useMessages(summaryMessages);
  const { startDate, endDate } = customPeriod;
  // Each setter clamps the other date, so startDate is never after endDate.
  const setStartDate = (date: string): void =>
    onChange({ customPeriod: { startDate: date, endDate: date > endDate ? date : endDate } });
  const setEndDate = (date: string): void =>
    onChange({ customPeriod: { startDate: date < startDate ? date : startDate, endDate: date } });

  return (
    <>
      <SegmentedControl
        options={listOptions(PERIOD_KINDS, messages.periods)}
        value={kind}
        onChange={(value) => onChange({ kind: value })}
      />
      {kind === 'year' && (
        <View className="-my-2 flex-row items-center justify-center gap-4">
          <IconButton
            icon="chevron-back"
            label={messages.previousYear}
            onPress={() => onChange({ year: year - 1 })}
          />
          <Text size="header" weight="bold">
            {year}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={messages.nextYear}
            onPress={() => onChange({ year: year + 1 })}
          />
        </View>
      )}
      {kind === 'custom' && (
        <FieldRow>
          <DateField label={messages.from} value={startDate} onChange={setStartDate} />
          <DateField label={messages.to} value={endDate} onChange={setEndDate} />
        </FieldRow>
      )}
    </>
  );
}
