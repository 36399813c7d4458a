import type { ReactElement } from 'react';

import { useFormatter } from '@/context/locale';

import { Text, type TextProps } from './Text';

interface AmountProps extends TextProps {
  amountCents: number;
  currency: string;
  isDeduction?: boolean;
}

/** Never wraps or truncates: the text shrinks when its row is too narrow. */
export function Amount({ amountCents, currency, isDeduction = false, ...props }: AmountProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Text
      weight="semibold"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="max-w-full shrink-0"
      style={{ fontVariant: ['tabular-nums'] }}
      {...props}
    >
      {`${isDeduction ? '−' : ''}${formatMoney(amountCents, currency)}`}
    </Text>
  );
}
