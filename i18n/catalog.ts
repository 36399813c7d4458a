import type { Language } from '@/domain/locale';

/** One feature's messages in every language. */
export type Catalog<Messages> = Record<Language, Messages>;

/** Infers the message type from English, so that a missing or extra translation fails the type check. */
export function defineCatalog<Messages>(
  catalog: { en: Messages } & Record<Exclude<Language, 'en'>, NoInfer<Messages>>,
): Catalog<Messages> {
  return catalog;
}

/** All three languages use the singular for exactly 1. Hermes has no Intl.PluralRules. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
