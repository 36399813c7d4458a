import type { ReactElement } from 'react';

import { CurrencySheet } from '@/components/profile/CurrencySheet';
import { Card } from '@/components/ui/cards/Card';
import { useFormatter, useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { getDefaultTaxRate } from '@/domain/settings';
import { useProfile, useSettings } from '@/hooks/queries/useStoredData';
import { useAction } from '@/hooks/useAction';
import { useSheet } from '@/hooks/useSheet';
import { partyMessages } from '@/i18n/messages/party';
import { paymentMessages } from '@/i18n/messages/payment';
import { pricingMessages } from '@/i18n/messages/pricing';
import { settingsMessages } from '@/i18n/messages/settings';
import { updateProfile } from '@/operations/profile';

import { SettingsRow } from './SettingsRow';

export function PricingSettingsCard(): ReactElement {
  const services = useServices();
  const messages = useMessages(pricingMessages);
  const { added } = useMessages(settingsMessages);
  const paymentTitle = useMessages(paymentMessages).settingsTitle;
  const currencyTitle = useMessages(partyMessages).currency;
  const { formatTaxRate } = useFormatter();
  const settings = useSettings();
  const { currency } = useProfile();
  const currencySheet = useSheet();
  const changeCurrency = useAction((newCurrency: string) =>
    updateProfile(services, { currency: newCurrency }),
  );

  const { pixKey, iban, freeText } = settings.paymentInstructions;
  const paymentValue = [pixKey && 'Pix', iban && 'IBAN'].filter(Boolean).join(' · ') || (freeText && added);
  const defaultRate = getDefaultTaxRate(settings);

  return (
    <>
      <Card>
        <SettingsRow icon="qr-code" title={paymentTitle} value={paymentValue} action="/settings/payment" />
        <SettingsRow icon="pricetags" title={messages.priceList} action="/settings/price-list" />
        <SettingsRow
          icon="calculator"
          title={messages.taxRates}
          value={defaultRate ? formatTaxRate(defaultRate) : undefined}
          action="/settings/tax"
        />
        <SettingsRow icon="cash" title={currencyTitle} value={currency} action={currencySheet.open} />
      </Card>
      <CurrencySheet sheet={currencySheet} currency={currency} onSelect={changeCurrency.run} />
    </>
  );
}
