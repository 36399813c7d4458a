import type { ReactElement } from 'react';

import { SearchableOptionSheet } from '@/components/ui/sheets/SearchableOptionSheet';
import { useLocale, useMessages } from '@/context/locale';
import { CURRENCY_CODES, getCurrencyName } from '@/domain/money/currency';
import type { SheetController } from '@/hooks/useSheet';
import { partyMessages } from '@/i18n/messages/party';

interface CurrencySheetProps {
  sheet: SheetController;
  currency: string;
  onSelect: (currency: string) => void;
}

export function CurrencySheet({ sheet, currency, onSelect }: CurrencySheetProps): ReactElement {
  const messages = useMessages(partyMessages);
  const { language } = useLocale();
  return (
    <SearchableOptionSheet
      sheet={sheet}
      title={messages.currency}
      listChoices={() =>
        CURRENCY_CODES.map((id) => ({ id, title: getCurrencyName(id, language), subtitle: id }))
      }
      selectedId={currency}
      onSelect={onSelect}
    />
  );
}
