import { z } from 'zod/v3';

import {
  descriptionSchema,
  idSchema,
  nameSchema,
  notesSchema,
  percentThousandthsSchema,
} from './fieldSchemas';
import { MAX_TERM_DAYS } from './limits';
import { LANGUAGES } from './locale';

export const PAYMENT_METHODS = ['cash', 'pix', 'card', 'transfer', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PIX_KEY_TYPES = ['cpf', 'cnpj', 'phone', 'email', 'random'] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

/** `pixKey` and `iban` are stored normalized, as they go into a QR code. */
export const paymentInstructionsSchema = z.object({
  pixKeyType: z.enum(PIX_KEY_TYPES),
  pixKey: nameSchema,
  pixCity: nameSchema,
  iban: nameSchema,
  bic: nameSchema,
  freeText: descriptionSchema,
});
export type PaymentInstructions = z.infer<typeof paymentInstructionsSchema>;

/** A line item stores a copy of its rate, so a later change in Settings does not reach it. */
export const taxRateSchema = z.object({
  name: nameSchema.min(1, 'nameRequired'),
  percentThousandths: percentThousandthsSchema,
});
export type TaxRate = z.infer<typeof taxRateSchema>;

export const taxRateSettingSchema = taxRateSchema.extend({ id: idSchema });
export type TaxRateSetting = z.infer<typeof taxRateSettingSchema>;

export function extractTaxRate({ name, percentThousandths }: TaxRateSetting): TaxRate {
  return { name, percentThousandths };
}

export const STYLE_NAMES = ['classic', 'modern', 'minimal'] as const;
export type StyleName = (typeof STYLE_NAMES)[number];

export const documentStyleSchema = z.object({
  name: z.enum(STYLE_NAMES),
  accentColor: z.string().regex(/^#[0-9A-F]{6}$/),
});
export type DocumentStyle = z.infer<typeof documentStyleSchema>;

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const termDaysSchema = z.number().int().min(0, 'termDaysOutOfRange').max(MAX_TERM_DAYS, 'termDaysOutOfRange');

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  appearance: z.enum(APPEARANCES),
  quoteValidityDays: termDaysSchema,
  invoiceDueDays: termDaysSchema,
  defaultNotes: z.object({ quote: notesSchema, invoice: notesSchema, receipt: notesSchema }),
  paymentInstructions: paymentInstructionsSchema,
  taxRates: z.array(taxRateSettingSchema),
  defaultTaxRateId: idSchema.nullable(),
  pricesIncludeTax: z.boolean(),
  documentStyle: documentStyleSchema,
  // Remembered from the last saved document, and offered on the next one.
  lastPaymentMethod: z.enum(PAYMENT_METHODS),
  lastPaymentTerms: descriptionSchema,
  lastWarranty: descriptionSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  quoteValidityDays: 15,
  invoiceDueDays: 15,
  defaultNotes: { quote: '', invoice: '', receipt: '' },
  paymentInstructions: { pixKeyType: 'cpf', pixKey: '', pixCity: '', iban: '', bic: '', freeText: '' },
  taxRates: [],
  defaultTaxRateId: null,
  pricesIncludeTax: false,
  documentStyle: { name: 'classic', accentColor: '#8B5E3C' },
  lastPaymentMethod: 'cash',
  lastPaymentTerms: '',
  lastWarranty: '',
};

export function getDefaultTaxRate({ taxRates, defaultTaxRateId }: Settings): TaxRate | null {
  const rate = taxRates.find(({ id }) => id === defaultTaxRateId);
  return rate ? extractTaxRate(rate) : null;
}
