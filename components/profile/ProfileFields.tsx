import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PartyFields } from '@/components/party/PartyFields';
import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { Icon } from '@/components/ui/Icon';
import { useMessages } from '@/context/locale';
import type { ProfileFormValues } from '@/domain/forms/partyForm';
import { useSheet } from '@/hooks/useSheet';
import { partyMessages } from '@/i18n/messages/party';

import { CurrencySheet } from './CurrencySheet';
import { LogoField } from './LogoField';

export function ProfileFields(): ReactElement {
  const messages = useMessages(partyMessages);
  const currencySheet = useSheet();
  const { value: currency, onChange: setCurrency } = useController<ProfileFormValues, 'currency'>({
    name: 'currency',
  }).field;
  return (
    <>
      <LogoField />
      <PartyFields nameLabel={messages.businessName} isOwnDetails />
      <Card>
        <ListRow
          title={messages.currency}
          leading={<Icon name="cash-outline" />}
          value={currency}
          onPress={currencySheet.open}
        />
      </Card>
      <CurrencySheet sheet={currencySheet} currency={currency} onSelect={setCurrency} />
    </>
  );
}
