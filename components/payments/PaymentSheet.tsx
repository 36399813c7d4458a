import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { AmountRow } from '@/components/ui/cards/AmountRow';
import { Card } from '@/components/ui/cards/Card';
import { DateField } from '@/components/ui/fields/DateField';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { Hint } from '@/components/ui/Hint';
import { listOptions } from '@/components/ui/options';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useLocale, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { formatNumberInput, getMoneyRule, getNumberRule } from '@/domain/forms/numberInput';
import {
  createPaymentFormSchema,
  parsePaymentAmount,
  PAYMENT_UNITS,
  type PayableDocument,
  type PaymentFormValues,
  type PaymentInput,
} from '@/domain/forms/paymentForm';
import type { PaymentMethod } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { SheetController } from '@/hooks/useSheet';
import { useToday } from '@/hooks/useToday';
import { editorMessages } from '@/i18n/messages/editor';
import { paymentMessages } from '@/i18n/messages/payment';
import { termMessages } from '@/i18n/messages/terms';
import { recordPayment, type ReceiptExtras } from '@/operations/documents/recordPayment';
import { showSuccess } from '@/store/toastStore';

import { PaymentMethodField } from './PaymentMethodField';

export interface PaymentFormRequest {
  document: PayableDocument;
  extras?: ReceiptExtras;
  /** Set when the user had signed the editor's receipt, which this one replaces. */
  needsNewSignature?: boolean;
  // These replace the defaults: the balance, today and the last method.
  amountCents?: number;
  paidDate?: string | null;
  paymentMethod?: PaymentMethod | null;
}

interface PaymentSheetProps {
  sheet: SheetController;
  request: PaymentFormRequest | undefined;
  /** Called once the sheet has closed. */
  onRecorded: (receiptId: string) => void;
}

/** Mark paid and Convert to receipt. */
export function PaymentSheet({ sheet, request, onRecorded }: PaymentSheetProps): ReactElement {
  const messages = useMessages(paymentMessages);
  return (
    <Sheet sheet={sheet} title={messages.title} kind="form">
      {request && (
        <PaymentForm request={request} onRecorded={(receiptId) => sheet.close(() => onRecorded(receiptId))} />
      )}
    </Sheet>
  );
}

function PaymentForm({
  request,
  onRecorded,
}: {
  request: PaymentFormRequest;
  onRecorded: (receiptId: string) => void;
}): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(paymentMessages);
  const unitLabels = useMessages(editorMessages).discountTypes;
  const { decimalSeparator } = useLocale();
  const { lastPaymentMethod } = useSettings();
  const today = useToday();
  // The payment changes the balance while the sheet is still closing.
  const [document] = useState(request.document);
  const { currency, balanceCents } = document;
  const moneyRule = getMoneyRule(currency, decimalSeparator);

  const form = useForm<PaymentFormValues, unknown, PaymentInput>({
    resolver: zodResolver(createPaymentFormSchema(document, decimalSeparator, today)),
    defaultValues: {
      unit: 'amount',
      amountText: formatNumberInput(request.amountCents ?? balanceCents, moneyRule),
      percentText: '',
      paidDate: request.paidDate ?? today,
      paymentMethod: request.paymentMethod ?? lastPaymentMethod,
    },
  });
  const [unit, amountText, percentText, paidDate, paymentMethod] = useWatch({
    control: form.control,
    name: ['unit', 'amountText', 'percentText', 'paidDate', 'paymentMethod'],
  });
  const amountCents = parsePaymentAmount({ unit, amountText, percentText }, document, decimalSeparator).value;

  const submitForm = useFormSubmit(form, (payment) => {
    onRecorded(recordPayment(services, document.id, payment, request.extras));
    showSuccess(messages.receiptIssued);
  });

  return (
    <FormProvider {...form}>
      <SegmentedControl
        options={listOptions(PAYMENT_UNITS, unitLabels)}
        value={unit}
        onChange={(value) => form.setValue('unit', value)}
      />
      {unit === 'amount' && (
        <FormField name="amountText" label={terms.amountReceived} rule={moneyRule} returnKeyType="done" />
      )}
      {unit === 'percent' && (
        <FormField
          name="percentText"
          label={messages.percentOfTotal}
          rule={getNumberRule('percent', decimalSeparator)}
          autoFocus
          returnKeyType="done"
        />
      )}
      <FieldRow valueLength="long" weights={[4, 5]}>
        <DateField
          label={terms.paidDate}
          value={paidDate}
          errorCode={form.formState.errors.paidDate && 'paidDateTooLate'}
          onChange={(date) => form.setValue('paidDate', date, { shouldValidate: true })}
        />
        <PaymentMethodField
          currency={currency}
          value={paymentMethod}
          onChange={(method) => form.setValue('paymentMethod', method)}
        />
      </FieldRow>
      <Card>
        <AmountRow title={terms.types.receipt} amountCents={amountCents ?? 0} currency={currency} />
        <AmountRow
          title={amountCents ? messages.remainingAfter : messages.remaining}
          amountCents={balanceCents - (amountCents ?? 0)}
          currency={currency}
        />
      </Card>
      {request.needsNewSignature && <Hint text={messages.signAgainHint} />}
      <Button icon="receipt-outline" label={messages.issueReceipt} onPress={submitForm} />
    </FormProvider>
  );
}
