import type { ReactElement } from 'react';

import { Amount } from '@/components/ui/Amount';
import { useFormatter } from '@/context/locale';

import { ListRow } from './ListRow';

interface AmountRowProps {
  title: string;
  amountCents: number;
  currency: string;
  isDeduction?: boolean;
  onPress?: () => void;
}

export function AmountRow({ title, onPress, ...amount }: AmountRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <ListRow
      title={title}
      trailing={<Amount weight="regular" {...amount} />}
      trailingLabel={formatMoney(amount.amountCents, amount.currency)}
      onPress={onPress}
    />
  );
}
