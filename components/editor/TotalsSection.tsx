import { memo, type ReactElement } from 'react';

import { AmountRow } from '@/components/ui/cards/AmountRow';
import { Card } from '@/components/ui/cards/Card';
import { OptionRow } from '@/components/ui/cards/OptionRow';
import { useFormatter, useMessages } from '@/context/locale';
import { useDraftField, useEditorState } from '@/hooks/editor/useEditorState';
import { pricingMessages } from '@/i18n/messages/pricing';
import { termMessages } from '@/i18n/messages/terms';

import { DiscountRow } from './DiscountRow';

export const TotalsSection = memo(function TotalsSection(): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(pricingMessages);
  const { formatTaxRate } = useFormatter();
  const [currency] = useDraftField('currency');
  const [pricesIncludeTax, setPricesIncludeTax] = useDraftField('pricesIncludeTax');
  const totals = useEditorState((state) => state.totals);

  return (
    <Card>
      <AmountRow title={terms.subtotal} amountCents={totals.subtotalCents} currency={currency} />
      <DiscountRow totals={totals} />
      {totals.taxLines.map(({ taxRate, taxCents }) => {
        const rateText = formatTaxRate(taxRate);
        return (
          <AmountRow
            key={rateText}
            title={pricesIncludeTax ? terms.includedTax(rateText) : rateText}
            amountCents={taxCents}
            currency={currency}
          />
        );
      })}
      {totals.taxLines.length > 0 && (
        <OptionRow
          role="checkbox"
          title={messages.pricesIncludeTax}
          isChecked={pricesIncludeTax}
          onPress={() => setPricesIncludeTax(!pricesIncludeTax)}
        />
      )}
    </Card>
  );
});
