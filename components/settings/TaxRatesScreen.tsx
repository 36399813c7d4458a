import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { OptionRow } from '@/components/ui/cards/OptionRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/screens/Screen';
import { ScreenBody } from '@/components/ui/screens/ScreenBody';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { useFormatter, useMessages } from '@/context/locale';
import type { TaxRateSetting } from '@/domain/settings';
import { useSettings } from '@/hooks/queries/useStoredData';
import { useSettingsUpdater } from '@/hooks/useSettingsUpdater';
import { useSheet } from '@/hooks/useSheet';
import { pricingMessages } from '@/i18n/messages/pricing';

import { TaxRateForm } from './TaxRateForm';

export function TaxRatesScreen(): ReactElement {
  const messages = useMessages(pricingMessages);
  const { formatPercent } = useFormatter();
  const { taxRates, defaultTaxRateId, pricesIncludeTax } = useSettings();
  const changeSettings = useSettingsUpdater();
  const sheet = useSheet();
  const [editedRate, setEditedRate] = useState<TaxRateSetting>();

  function openRate(rate?: TaxRateSetting): void {
    setEditedRate(rate);
    sheet.open();
  }

  return (
    <Screen>
      <StackHeader title={messages.taxRates} />
      <ScreenBody footer={<Button icon="add" label={messages.addRate} onPress={openRate} />}>
        {taxRates.length === 0 ? (
          <EmptyState
            icon="calculator-outline"
            tone="info"
            title={messages.taxEmptyTitle}
            hint={messages.taxEmptyHint}
          />
        ) : (
          <>
            <Card>
              {taxRates.map((rate) => (
                <ListRow
                  key={rate.id}
                  title={rate.name}
                  isTitleBold
                  subtitle={rate.id === defaultTaxRateId ? messages.isDefault : undefined}
                  value={formatPercent(rate.percentThousandths)}
                  onPress={() => openRate(rate)}
                />
              ))}
            </Card>
            <Card>
              <OptionRow
                role="radio"
                title={messages.pricesExcludeTax}
                isChecked={!pricesIncludeTax}
                onPress={() => changeSettings({ pricesIncludeTax: false })}
              />
              <OptionRow
                role="radio"
                title={messages.pricesIncludeTax}
                isChecked={pricesIncludeTax}
                onPress={() => changeSettings({ pricesIncludeTax: true })}
              />
            </Card>
            <Hint text={messages.taxHint} />
          </>
        )}
      </ScreenBody>
      <Sheet sheet={sheet} kind="form" title={editedRate ? messages.editRate : messages.addRate}>
        <TaxRateForm rate={editedRate} onDone={sheet.close} />
      </Sheet>
    </Screen>
  );
}
