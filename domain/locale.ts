import { z } from 'zod/v3';

import { currencySchema, regionSchema } from './fieldSchemas';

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

type SystemLocale = Record<
  'languageCode' | 'regionCode' | 'currencyCode' | 'decimalSeparator',
  string | null
>;

/** `systemLocales` is in the user's order of preference; the first one sets the formats. */
export function resolveDeviceLocale(systemLocales: SystemLocale[]): DeviceLocale {
  const [language = 'en'] = systemLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((candidate) => candidate.slice(0, 2) === languageCode),
  );
  const [primaryLocale] = systemLocales;
  return {
    language,
    // A region can also be numeric, such as 419 for Latin America.
    region: regionSchema.catch('US').parse(primaryLocale?.regionCode),
    currency: currencySchema.catch('USD').parse(primaryLocale?.currencyCode),
    decimalSeparator: primaryLocale?.decimalSeparator === ',' ? ',' : '.',
  };
}

export function resolveLocale(deviceLocale: DeviceLocale, languageSetting: Language | 'system'): Locale {
  return {
    language: languageSetting === 'system' ? deviceLocale.language : languageSetting,
    region: deviceLocale.region,
    decimalSeparator: deviceLocale.decimalSeparator,
  };
}
