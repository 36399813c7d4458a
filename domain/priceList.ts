import { z } from 'zod/v3';

import { itemContentSchema } from './documents/document';
import { currencySchema, idSchema } from './fieldSchemas';

/** Unique by currency and normalized description. */
export const priceListEntrySchema = itemContentSchema
  .omit({ quantityThousandths: true })
  .extend({ id: idSchema, currency: currencySchema, useCount: z.number().int().min(0) });
export type PriceListEntry = z.infer<typeof priceListEntrySchema>;
