import type { DocumentRecord } from '@/domain/documents/document';
import { findCompletenessErrors } from '@/domain/documents/documentInput';
import { assertNoErrors } from '@/operations/documents/documentSteps';

import { useBusinessNamePrompt } from '../profile/useBusinessNamePrompt';

/** Returns a function to call before any action that takes a document out of draft. It throws for an incomplete one. */
export function useActivationCheck(document: DocumentRecord): () => Promise<boolean> {
  const ensureBusinessName = useBusinessNamePrompt();
  return async () => {
    assertNoErrors(findCompletenessErrors(document.clientId !== null, document.totalCents));
    return ensureBusinessName();
  };
}
