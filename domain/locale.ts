import { z } from 'zod/v3';

import { regionSchema } from './fieldSchemas';

export const LANGUAGES = ['en', 'pt-BR', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words follow `language`; number, date and address formats follow `region` and `decimalSeparator`. */
export const localeSchema = z.object({
  language: z.enum(LANGUAGES),
  region: regionSchema,
  decimalSeparator: z.enum(['.', ',']),
});
export type Locale = z.infer<typeof localeSchema>;

/** The phone's own preferences, with `language` mapped to a supported one. */
export interface DeviceLocale extends Locale {
  currency: string;
}

export function resolveLocale(deviceLocale: DeviceLocale, languageSetting: Language | 'system'): Locale {
  return {
    language: languageSetting === 'system' ? deviceLocale.language : languageSetting,
    region: deviceLocale.region,
    decimalSeparator: deviceLocale.decimalSeparator,
  };
}
