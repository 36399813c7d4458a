import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import { useMessages } from '@/context/locale';
import { editorMessages } from '@/i18n/messages/editor';

export function UnitField({
  value,
  onChange,
}: {
  value: string;
  onChange: (unit: string) => void;
}): ReactElement {
  const messages = useMessages(editorMessages);
  // A stored unit may come from another language's list.
  const units = [...new Set(['', ...messages.units, value])];
  return (
    <SelectField
      label={messages.unit}
      options={units.map((unit) => ({ value: unit, label: unit || '–' }))}
      value={value}
      onChange={onChange}
    />
  );
}
