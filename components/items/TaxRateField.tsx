import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import { useFormatter, useMessages } from '@/context/locale';
import { extractTaxRate, type TaxRate } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

interface TaxRateFieldProps {
  value: TaxRate | null;
  onChange: (taxRate: TaxRate | null) => void;
}

/** Renders nothing until a tax rate exists. */
export function TaxRateField({ value, onChange }: TaxRateFieldProps): ReactElement | null {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const { formatTaxRate } = useFormatter();
  const { taxRates } = useSettings();
  // The item may hold a rate that Settings no longer has.
  const [initialRate] = useState(value);
  const getLabel = (rate: TaxRate | null): string => (rate ? formatTaxRate(rate) : messages.noTax);
  const ratesByLabel = new Map(
    [null, ...taxRates.map(extractTaxRate), initialRate, value].map((rate) => [getLabel(rate), rate]),
  );
  if (ratesByLabel.size === 1) return null;

  const options = [...ratesByLabel.keys()].map((label) => ({ value: label, label }));
  return (
    <SelectField
      label={terms.tax}
      options={options}
      value={getLabel(value)}
      onChange={(label) => onChange(ratesByLabel.get(label) ?? null)}
    />
  );
}
