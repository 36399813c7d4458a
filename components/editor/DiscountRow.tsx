import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/ui/cards/AmountRow';
import { ListRow } from '@/components/ui/cards/ListRow';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { NumberField } from '@/components/ui/fields/NumberField';
import { SelectField } from '@/components/ui/fields/SelectField';
import { listOptions } from '@/components/ui/options';
import { useMessages } from '@/context/locale';
import { DISCOUNT_TYPES } from '@/domain/documents/document';
import type { Totals } from '@/domain/documents/totals';
import { getDiscountRule } from '@/domain/forms/editorDraft';
import { useDraftField, useDraftMoneyFormat, useEditorState } from '@/hooks/editor/useEditorState';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

/** One row until it is pressed; then it shows the discount's fields. */
export function DiscountRow({ totals: { subtotalCents, discountCents } }: { totals: Totals }): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const moneyFormat = useDraftMoneyFormat();
  const [discountType, setDiscountType] = useDraftField('discountType');
  const [discountText, setDiscountText] = useDraftField('discountText');
  const errorCodeOfSave = useEditorState((state) => state.errors.discountValue);
  const errorCode = discountCents > subtotalCents ? 'discountAboveSubtotal' : errorCodeOfSave;
  const [isExpanded, setIsExpanded] = useState(discountType === 'none');
  if (errorCode && !isExpanded) setIsExpanded(true);

  if (discountType === 'none') {
    return (
      <ListRow
        title={messages.addDiscount}
        titleColor="link"
        isTitleBold
        trailing={null}
        onPress={() => setDiscountType('percent')}
      />
    );
  }

  const { currency } = moneyFormat;
  const isPercent = discountType === 'percent';
  return (
    <>
      <AmountRow
        title={
          isPercent && !isExpanded && discountCents > 0
            ? `${terms.discount} (${discountText}%)`
            : terms.discount
        }
        isDeduction={discountCents > 0}
        amountCents={discountCents}
        currency={currency}
        onPress={isExpanded ? undefined : () => setIsExpanded(true)}
      />
      {isExpanded && (
        <View className="px-3.5 pb-3.5">
          <FieldRow valueLength="long">
            <DiscountTypeField />
            <NumberField
              autoFocus={discountText === ''}
              label={`${terms.discount} (${isPercent ? '%' : currency})`}
              rule={getDiscountRule({ ...moneyFormat, discountType })}
              value={discountText}
              errorCode={errorCode}
              returnKeyType="done"
              onChangeText={setDiscountText}
            />
          </FieldRow>
        </View>
      )}
    </>
  );
}

const DiscountTypeField = memo(function DiscountTypeField(): ReactElement {
  const messages = useMessages(editorMessages);
  const [discountType, setDiscountType] = useDraftField('discountType');
  return (
    <SelectField
      label={messages.discountType}
      options={listOptions(DISCOUNT_TYPES, messages.discountTypes)}
      value={discountType}
      onChange={setDiscountType}
    />
  );
});
