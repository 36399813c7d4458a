import type { PrintableDocument } from '@/domain/documents/document';
import { createBlankContent } from '@/domain/documents/documentContent';
import { calculatePaymentState } from '@/domain/documents/documentGroup';
import { createEmptyParty } from '@/domain/parties/party';
import { settingsMessages } from '@/i18n/messages/settings';

import { getToday } from './clock';
import { buildDraftDocument } from './documents/documentSteps';
import { getNextNumber } from './numbering';
import type { Services } from './services';
import { getCurrentPresentation } from './settings';

/** An unsaved quote with the user's own details and style, for the preview in Settings. */
export function buildStylePreview(services: Services): PrintableDocument {
  const { repository } = services;
  const issuer = repository.getProfile();
  const presentation = getCurrentPresentation(services);
  const { exampleItems, exampleClient } = settingsMessages[presentation.locale.language];
  const itemDefaults = { unit: '', taxRate: null, category: null };

  const draft = buildDraftDocument(
    services,
    {
      type: 'quote',
      currency: issuer.currency,
      clientId: null,
      number: getNextNumber(services, 'quote'),
      seq: 1,
    },
    {
      ...createBlankContent('quote', getToday(services), repository.getSettings()),
      items: [
        {
          ...itemDefaults,
          description: exampleItems.service,
          quantityThousandths: 2_000,
          unitPriceCents: 15_000,
        },
        {
          ...itemDefaults,
          description: exampleItems.materials,
          quantityThousandths: 1_000,
          unitPriceCents: 8_000,
        },
      ],
    },
  );
  return {
    document: { ...draft, signaturePath: issuer.signaturePath },
    issuer,
    client: { ...createEmptyParty(issuer.address.country), name: exampleClient },
    presentation,
    payment: calculatePaymentState([draft]),
  };
}
