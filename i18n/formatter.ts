import type { Locale } from '@/domain/locale';
import { convertToMajorUnits, getMinorUnitDigits } from '@/domain/money/currency';
import type { Period } from '@/domain/period';
import type { TaxRate } from '@/domain/settings';

export interface Formatter {
  formatMoney: (amountCents: number, currency: string) => string;
  formatInteger: (value: number) => string;
  formatQuantity: (quantityThousandths: number, unit?: string) => string;
  formatPercent: (percentThousandths: number) => string;
  /** VAT 20% */
  formatTaxRate: (taxRate: TaxRate) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  formatPeriod: (period: Period) => string;
}

const DATE_STYLES = {
  /** Jan 8, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 8 */
  short: { month: 'short', day: 'numeric' },
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  monthAndYear: { year: 'numeric', month: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

// "8 de jan. de 2027" is long and unusual on Brazilian documents.
const PORTUGUESE_DATE_STYLES: Record<DateStyle, Intl.DateTimeFormatOptions> = {
  ...DATE_STYLES,
  medium: { year: 'numeric', month: '2-digit', day: '2-digit' },
  short: { month: '2-digit', day: '2-digit' },
};

const FALLBACK_NUMBER_LOCALES = { '.': 'en-US', ',': 'pt-BR' };

// Constructing an Intl formatter is slow on Hermes.
const formatters = new Map<string, Formatter>();

export function getFormatter(locale: Locale): Formatter {
  const key = `${locale.language} ${locale.region} ${locale.decimalSeparator}`;
  return getOrCreate(formatters, key, () => createFormatter(locale));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatter({ language, region, decimalSeparator }: Locale): Formatter {
  const languageTag = `${language.slice(0, 2)}-${region}`;
  // Intl has no data for pairs such as en-BR, and a number must show the separator that its field accepts.
  const hasSameSeparator = new Intl.NumberFormat(languageTag).format(0.5).includes(decimalSeparator);
  const numberLocale = hasSameSeparator ? languageTag : FALLBACK_NUMBER_LOCALES[decimalSeparator];
  const numberFormat = new Intl.NumberFormat(numberLocale, { maximumFractionDigits: 3 });
  const moneyFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const dateStyles = language === 'pt-BR' ? PORTUGUESE_DATE_STYLES : DATE_STYLES;

  function createMoneyFormat(currency: string): Intl.NumberFormat {
    const digits = getMinorUnitDigits(currency);
    return new Intl.NumberFormat(numberLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  }

  function formatDate(date: string, style: DateStyle = 'medium'): string {
    // Both sides use UTC, because a cached format would keep the time zone that the phone has since left.
    const format = getOrCreate(
      dateFormats,
      style,
      () => new Intl.DateTimeFormat(languageTag, { ...dateStyles[style], timeZone: 'UTC' }),
    );
    return format.format(new Date(`${date}T12:00:00Z`));
  }

  const formatPercent = (percentThousandths: number): string =>
    `${numberFormat.format(percentThousandths / 1000)}%`;

  return {
    formatMoney: (amountCents, currency) =>
      getOrCreate(moneyFormats, currency, createMoneyFormat).format(
        convertToMajorUnits(amountCents, currency),
      ),
    formatInteger: (value) => numberFormat.format(value),
    formatQuantity: (quantityThousandths, unit = '') =>
      `${numberFormat.format(quantityThousandths / 1000)} ${unit}`.trim(),
    formatPercent,
    formatTaxRate: ({ name, percentThousandths }) => `${name} ${formatPercent(percentThousandths)}`,
    formatDate,
    formatPeriod: ({ startDate, endDate }) => `${formatDate(startDate)} – ${formatDate(endDate)}`,
  };
}

function getOrCreate<Key, Value>(cache: Map<Key, Value>, key: Key, createValue: (key: Key) => Value): Value {
  const value = cache.get(key) ?? createValue(key);
  cache.set(key, value);
  return value;
}
