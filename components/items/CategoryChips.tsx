import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useMessages } from '@/context/locale';
import { ITEM_CATEGORIES, type ItemCategory } from '@/domain/documents/document';
import { termMessages } from '@/i18n/messages/terms';

interface CategoryChipsProps {
  value: ItemCategory | null;
  onChange: (category: ItemCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const terms = useMessages(termMessages);
  return (
    <ChipRow>
      {ITEM_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={terms.categories[category]}
          isChecked={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </ChipRow>
  );
}
