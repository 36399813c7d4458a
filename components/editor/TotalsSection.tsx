import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { Card } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { ListRow } from '@/components/ui/ListRow';
import { NumberField } from '@/components/ui/NumberField';
import { listOptions } from '@/components/ui/options';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter, useMessages } from '@/context/locale';
import { DISCOUNT_TYPES } from '@/domain/document';
import { getDiscountRule } from '@/domain/editorDraft';
import { useDraftField, useDraftTotals, useEditorState } from '@/hooks/editor/useEditorState';
import { useDraftMoneyFormat } from '@/hooks/editor/useItemForm';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

export function TotalsSection(): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const { formatTaxRate } = useFormatter();
  const moneyFormat = useDraftMoneyFormat();
  const { currency } = moneyFormat;
  const [discountType, setDiscountType] = useDraftField('discountType');
  const [discountText, setDiscountText] = useDraftField('discountText');
  const [pricesIncludeTax] = useDraftField('pricesIncludeTax');
  const savedErrorCode = useEditorState((state) => state.errors.discountValue);
  const { subtotalCents, discountCents, taxLines } = useDraftTotals();

  return (
    <Card>
      <AmountRow title={terms.subtotal} amountCents={subtotalCents} currency={currency} />
      {discountType === 'none' ? (
        <ListRow
          title={messages.addDiscount}
          titleColor="link"
          isTitleBold
          trailing={null}
          onPress={() => setDiscountType('percent')}
        />
      ) : (
        <View>
          <AmountRow
            isDeduction={discountCents > 0}
            title={terms.discount}
            amountCents={discountCents}
            currency={currency}
          />
          <View className="px-3.5 pb-3.5">
            <FieldRow>
              <SelectField
                label={messages.discountType}
                options={listOptions(DISCOUNT_TYPES, messages.discountTypes)}
                value={discountType}
                onChange={setDiscountType}
              />
              <NumberField
                autoFocus={discountText === ''}
                label={`${terms.discount} (${discountType === 'percent' ? '%' : currency})`}
                rule={getDiscountRule({ ...moneyFormat, discountType })}
                value={discountText}
                errorCode={discountCents > subtotalCents ? 'discountAboveSubtotal' : savedErrorCode}
                returnKeyType="done"
                onChangeText={setDiscountText}
              />
            </FieldRow>
          </View>
        </View>
      )}
      {taxLines.map(({ taxRate, taxCents }) => {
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
    </Card>
  );
}
