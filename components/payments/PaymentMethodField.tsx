import type { ReactElement } from 'react';

import { listOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { useMessages } from '@/context/locale';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/settings';
import { termMessages } from '@/i18n/messages/terms';

interface PaymentMethodFieldProps {
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodField({ value, onChange }: PaymentMethodFieldProps): ReactElement {
  const terms = useMessages(termMessages);
  return (
    <SelectField
      label={terms.paymentMethod}
      options={listOptions(PAYMENT_METHODS, terms.paymentMethods)}
      value={value}
      onChange={onChange}
    />
  );
}
