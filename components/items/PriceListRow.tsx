import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/cards/ListRow';
import { Icon } from '@/components/ui/Icon';
import { useFormatter } from '@/context/locale';
import type { PriceListEntry } from '@/domain/priceList';
import type { IconName } from '@/theme/icons';

interface PriceListRowProps {
  entry: PriceListEntry;
  icon?: IconName;
  onPress: () => void;
}

export function PriceListRow({ entry, icon, onPress }: PriceListRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  const priceText = [formatMoney(entry.unitPriceCents, entry.currency), entry.unit]
    .filter(Boolean)
    .join(' / ');
  return (
    <ListRow
      title={entry.description.replaceAll('\n', ' ')}
      maxLineCount={1}
      leading={icon && <Icon name={icon} size={18} color="textMuted" />}
      value={priceText}
      onPress={onPress}
    />
  );
}
