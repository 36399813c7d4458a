import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { SelectField } from '@/components/ui/fields/SelectField';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { listOptions } from '@/components/ui/options';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { paymentInstructionsFormSchema } from '@/domain/forms/paymentInstructionsForm';
import { formatIban } from '@/domain/payments/bankTransfer';
import { PIX_KEY_TYPES } from '@/domain/settings';
import { useProfile, useSettings } from '@/hooks/queries/useStoredData';
import { commonMessages } from '@/i18n/messages/common';
import { partyMessages } from '@/i18n/messages/party';
import { paymentMessages } from '@/i18n/messages/payment';
import { termMessages } from '@/i18n/messages/terms';
import { updateSettings } from '@/operations/settings';

const PIX_KEYBOARDS = {
  cpf: 'number-pad',
  cnpj: 'default',
  phone: 'phone-pad',
  email: 'email-address',
  random: 'default',
} as const;

export function PaymentInstructionsScreen(): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(paymentMessages);
  const cityLabel = useMessages(partyMessages).addressParts.city;
  const { paymentInstructions } = useSettings();
  const { address, currency } = useProfile();
  const common = useMessages(commonMessages);
  const [usesPix, setUsesPix] = useState(currency === 'BRL' || paymentInstructions.pixKey !== '');
  const form = useForm({
    resolver: zodResolver(paymentInstructionsFormSchema),
    defaultValues: {
      ...paymentInstructions,
      pixCity: paymentInstructions.pixCity || address.city,
      iban: formatIban(paymentInstructions.iban),
    },
  });
  const { value: keyType, onChange: setKeyType } = useController({
    control: form.control,
    name: 'pixKeyType',
  }).field;

  const pixFields = (
    <>
      <SectionTitle title="Pix" />
      <FieldRow>
        <SelectField
          label={messages.pixKeyType}
          options={listOptions(PIX_KEY_TYPES, messages.pixKeyTypes)}
          value={keyType}
          onChange={setKeyType}
        />
        <FormField name="pixCity" label={cityLabel} autoCapitalize="words" />
      </FieldRow>
      <FormField
        name="pixKey"
        label={terms.pixKey}
        hint={messages.pixHint}
        keyboardType={PIX_KEYBOARDS[keyType]}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );

  return (
    <FormScreen
      title={messages.settingsTitle}
      form={form}
      onSave={(values) => updateSettings(services, { paymentInstructions: values })}
    >
      <Hint text={messages.settingsHint} />
      {usesPix && pixFields}
      <SectionTitle title={terms.paymentMethods.transfer} />
      <FormField
        name="iban"
        label="IBAN"
        hint={messages.ibanHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField name="bic" label={messages.bic} autoCapitalize="characters" autoCorrect={false} />
      <FormField
        multiline
        name="freeText"
        limit="description"
        label={messages.freeText}
        placeholder={messages.freeTextPlaceholder}
      />
      {!usesPix && (
        <Card>
          <ListRow
            title="Pix"
            leading={<Icon name="qr-code-outline" />}
            actionLabel={common.add}
            onPress={() => setUsesPix(true)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
