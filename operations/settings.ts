import type { Presentation } from '@/domain/documents/document';
import { parseInput } from '@/domain/fieldSchemas';
import { resolveLocale } from '@/domain/locale';
import { settingsSchema, type Settings } from '@/domain/settings';

import { commitChange } from './commitChange';
import type { Services } from './services';

export function updateSettings(services: Services, change: Partial<Settings>): void {
  const { repository } = services;
  const settings = parseInput(settingsSchema, { ...repository.getSettings(), ...change });
  commitChange(services, () => repository.saveSettings(settings));
}

export function getCurrentPresentation({ repository, device }: Services): Presentation {
  const { language, documentStyle, paymentInstructions } = repository.getSettings();
  return { locale: resolveLocale(device.getLocale(), language), style: documentStyle, paymentInstructions };
}
