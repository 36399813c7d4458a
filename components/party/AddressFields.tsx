import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { FieldRow } from '@/components/ui/fields/FieldRow';
import { PressableField } from '@/components/ui/fields/PressableField';
import { TextField, type TextFieldProps } from '@/components/ui/fields/TextField';
import { Icon } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SearchableOptionSheet } from '@/components/ui/sheets/SearchableOptionSheet';
import { useLocale, useMessages } from '@/context/locale';
import { COUNTRY_CODES, getCountryName } from '@/domain/parties/country';
import { isAddressEmpty, type Address } from '@/domain/parties/party';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';
import { partyMessages } from '@/i18n/messages/party';

interface AddressFieldsProps {
  title: string;
  address: Address;
  onChange: (address: Address) => void;
}

/** Stays collapsed until it is used. */
export function AddressFields({ title, address, onChange }: AddressFieldsProps): ReactElement {
  const messages = useMessages(partyMessages);
  const common = useMessages(commonMessages);
  const { language } = useLocale();
  const countrySheet = useSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && !isAddressEmpty(address)) setIsExpanded(true);

  if (!isExpanded) {
    return (
      <Card>
        <ListRow
          title={title}
          leading={<Icon name="location-outline" />}
          actionLabel={common.add}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }

  const getPartProps = (part: Exclude<keyof Address, 'country'>): TextFieldProps => ({
    label: messages.addressParts[part],
    value: address[part],
    autoCapitalize: 'words',
    onChangeText: (text) => onChange({ ...address, [part]: text }),
  });

  return (
    <>
      <SectionTitle title={title} />
      <FieldRow weights={[2, 1]}>
        <TextField {...getPartProps('street')} autoComplete="address-line1" />
        <TextField {...getPartProps('number')} keyboardType="numbers-and-punctuation" />
      </FieldRow>
      <FieldRow>
        <TextField {...getPartProps('complement')} autoComplete="address-line2" />
        <TextField {...getPartProps('district')} textContentType="sublocality" />
      </FieldRow>
      <FieldRow weights={[2, 1]}>
        <TextField {...getPartProps('city')} textContentType="addressCity" />
        <TextField {...getPartProps('state')} textContentType="addressState" />
      </FieldRow>
      <FieldRow>
        <TextField
          {...getPartProps('postalCode')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          returnKeyType="done"
        />
        <PressableField
          label={messages.country}
          valueText={getCountryName(address.country, language)}
          onPress={countrySheet.open}
        />
      </FieldRow>
      <SearchableOptionSheet
        sheet={countrySheet}
        title={messages.country}
        listChoices={() => COUNTRY_CODES.map((id) => ({ id, title: getCountryName(id, language) }))}
        selectedId={address.country}
        onSelect={(country) => onChange({ ...address, country })}
      />
    </>
  );
}
