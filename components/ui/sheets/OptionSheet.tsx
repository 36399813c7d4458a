import type { ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { OptionRow } from '@/components/ui/cards/OptionRow';
import type { Option } from '@/components/ui/options';
import type { SheetController } from '@/hooks/useSheet';

import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  sheet: SheetController;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet for one choice among a few. */
export function OptionSheet<Value>({
  sheet,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    sheet.close();
  }

  return (
    <Sheet sheet={sheet} title={title}>
      <Card>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
