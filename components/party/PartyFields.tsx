import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/ui/fields/FieldRow';
import { FormField } from '@/components/ui/fields/FormField';
import { useMessages } from '@/context/locale';
import type { Party } from '@/domain/parties/party';
import { needsCheckDigitHint } from '@/domain/parties/taxId';
import { partyMessages } from '@/i18n/messages/party';
import { termMessages } from '@/i18n/messages/terms';

import { AddressFields } from './AddressFields';

interface PartyFieldsProps {
  nameLabel: string;
  /** Autofill offers the phone owner's details, which suit the profile and not a client. */
  isOwnDetails?: boolean;
}

/** The fields that the business profile and a client share. */
export function PartyFields({ nameLabel, isOwnDetails = false }: PartyFieldsProps): ReactElement {
  const messages = useMessages(partyMessages);
  const terms = useMessages(termMessages);
  const { value: address, onChange: setAddress } = useController<Party, 'address'>({ name: 'address' }).field;
  const taxId = useWatch<Party, 'taxId'>({ name: 'taxId' });
  const taxIdHint = needsCheckDigitHint(taxId, address.country) ? messages.checkDigitHint : undefined;

  return (
    <>
      <FormField
        name="name"
        label={nameLabel}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isOwnDetails ? 'organization' : 'off'}
      />
      <FieldRow valueLength="long" weights={[8, 9]}>
        <FormField
          name="phone"
          label={messages.phone}
          keyboardType="phone-pad"
          autoComplete={isOwnDetails ? 'tel' : 'off'}
        />
        <FormField
          name="taxId"
          label={terms.taxId}
          autoCapitalize="characters"
          autoCorrect={false}
          hint={taxIdHint}
        />
      </FieldRow>
      <FormField
        name="email"
        label={messages.email}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isOwnDetails ? 'email' : 'off'}
        returnKeyType="done"
      />
      <AddressFields title={messages.address} address={address} onChange={setAddress} />
    </>
  );
}
