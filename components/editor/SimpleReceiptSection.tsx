import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/fields/NumberField';
import { TextField } from '@/components/ui/fields/TextField';
import { useFormatter, useMessages } from '@/context/locale';
import { getMoneyRule } from '@/domain/forms/numberInput';
import { useDraftField, useDraftMoneyFormat, useEditorState } from '@/hooks/editor/useEditorState';
import { editorMessages } from '@/i18n/messages/editor';
import { termMessages } from '@/i18n/messages/terms';

export function SimpleReceiptSection(): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(editorMessages);
  const { formatMoney } = useFormatter();
  const { currency, decimalSeparator } = useDraftMoneyFormat();
  const [amountText, setAmountText] = useDraftField('simpleAmountText');
  const [description, setDescription] = useDraftField('simpleDescription');
  const errorCode = useEditorState((state) => state.errors.total);
  return (
    <>
      <NumberField
        label={terms.amountReceived}
        placeholder={formatMoney(0, currency)}
        rule={getMoneyRule(currency, decimalSeparator)}
        value={amountText}
        errorCode={errorCode}
        onChangeText={setAmountText}
      />
      <TextField
        multiline
        limit="description"
        label={terms.description}
        placeholder={messages.simplePlaceholder}
        value={description}
        onChangeText={setDescription}
      />
    </>
  );
}
