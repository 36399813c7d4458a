import { parseInput } from '@/domain/fieldSchemas';
import { extractTaxRate, taxRateSettingSchema, type TaxRateSetting } from '@/domain/settings';

import { commitChange } from './commitChange';
import type { Services } from './services';

// The price list follows each change, so that a suggestion never brings back an outdated rate.

export function saveTaxRate(services: Services, input: TaxRateSetting, isDefault: boolean): void {
  const { repository } = services;
  const rate = parseInput(taxRateSettingSchema, input);
  commitChange(services, () => {
    const settings = repository.getSettings();
    const storedRate = settings.taxRates.find(({ id }) => id === rate.id);
    const otherDefaultId = settings.defaultTaxRateId === rate.id ? null : settings.defaultTaxRateId;
    repository.saveSettings({
      ...settings,
      taxRates: storedRate
        ? settings.taxRates.map((taxRate) => (taxRate === storedRate ? rate : taxRate))
        : [...settings.taxRates, rate],
      defaultTaxRateId: isDefault ? rate.id : otherDefaultId,
    });

    if (storedRate) repository.replacePriceListTaxRate(extractTaxRate(storedRate), extractTaxRate(rate));
    // Before the first rate existed, an item without tax was not a choice.
    if (isDefault && settings.taxRates.length === 0) {
      repository.replacePriceListTaxRate(null, extractTaxRate(rate));
    }
  });
}

export function deleteTaxRate(services: Services, rate: TaxRateSetting): void {
  const { repository } = services;
  commitChange(services, () => {
    const settings = repository.getSettings();
    repository.saveSettings({
      ...settings,
      taxRates: settings.taxRates.filter(({ id }) => id !== rate.id),
      defaultTaxRateId: settings.defaultTaxRateId === rate.id ? null : settings.defaultTaxRateId,
    });
    repository.replacePriceListTaxRate(extractTaxRate(rate), null);
  });
}
