import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/context/locale';

import { Amount } from './Amount';
import { ListRow } from './ListRow';

interface AmountRowProps {
  title: string;
  amountCents: number;
  currency: string;
  isDeduction?: boolean;
}

/** A screen reader reads the title and the amount together. */
export function AmountRow({ title, ...amount }: AmountRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <View accessible aria-label={`${title}, ${formatMoney(amount.amountCents, amount.currency)}`}>
      <ListRow title={title} trailing={<Amount weight="regular" {...amount} />} />
    </View>
  );
}
