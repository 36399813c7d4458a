import type { ReactElement } from 'react';

import { SelectField } from '@/components/ui/fields/SelectField';
import { listOptions } from '@/components/ui/options';
import { useMessages } from '@/context/locale';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/settings';
import { termMessages } from '@/i18n/messages/terms';

interface PaymentMethodFieldProps {
  currency: string;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodField({ currency, value, onChange }: PaymentMethodFieldProps): ReactElement {
  const terms = useMessages(termMessages);
  const methods = PAYMENT_METHODS.filter(
    (method) => method !== 'pix' || currency === 'BRL' || method === value,
  );
  return (
    <SelectField
      label={terms.paymentMethod}
      options={listOptions(methods, terms.paymentMethods)}
      value={value}
      onChange={onChange}
    />
  );
}
