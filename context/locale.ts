import type { ErrorCode } from '@/domain/errors';
import type { Locale } from '@/domain/locale';
import type { Catalog } from '@/i18n/catalog';
import { getFormatter, type Formatter } from '@/i18n/formatter';
import { errorMessages } from '@/i18n/messages/errors';

import { createRequiredContext } from './createRequiredContext';

export const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');

export function useMessages<Messages>(catalog: Catalog<Messages>): Messages {
  return catalog[useLocale().language];
}

export function useFormatter(): Formatter {
  return getFormatter(useLocale());
}

export function useErrorText(errorCode: ErrorCode | undefined): string | undefined {
  const locale = useLocale();
  return errorCode && errorMessages[locale.language](getFormatter(locale))[errorCode];
}
