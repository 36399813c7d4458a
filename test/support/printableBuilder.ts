import { randomUUID } from 'node:crypto';

import { SAMPLE_BUSINESSES } from '@/dev/sample/sampleBusinesses';
import type { DocumentContent, PrintableDocument } from '@/domain/documents/document';
import { createBlankContent } from '@/domain/documents/documentContent';
import { calculatePaymentState } from '@/domain/documents/documentGroup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { buildDraftDocument } from '@/operations/documents/documentSteps';
import type { Services } from '@/operations/services';

/** A quote that needs no database, for tests that print the template with Chromium. */
export function buildPrintableQuote(
  overrides: Partial<DocumentContent>,
  signaturePath: string | null = null,
): PrintableDocument {
  // buildDraftDocument uses only these two services.
  const services = { createId: () => randomUUID(), getCurrentTime: () => new Date() } as Services;
  const fields = { type: 'quote', number: 'QUO-0001', seq: 1, currency: 'USD', clientId: null } as const;
  const document = buildDraftDocument(services, fields, {
    ...createBlankContent('quote', '2027-01-08', DEFAULT_SETTINGS),
    ...overrides,
  });
  const { profile, clients } = SAMPLE_BUSINESSES.en;
  return {
    document: { ...document, signaturePath },
    issuer: { ...profile, logoPath: null },
    client: clients[0]!,
    presentation: {
      locale: { language: 'en', region: 'US', decimalSeparator: '.' },
      style: DEFAULT_SETTINGS.documentStyle,
      paymentInstructions: DEFAULT_SETTINGS.paymentInstructions,
    },
    payment: calculatePaymentState([document]),
  };
}
