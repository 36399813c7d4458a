import { dequal } from 'dequal/lite';

import type { DocumentContent, StoredDocument } from '@/domain/documents/document';
import { extractContent, listDocumentImagePaths } from '@/domain/documents/documentContent';
import { findTotalChangeError } from '@/domain/documents/documentGroup';
import {
  documentInputSchema,
  findCompletenessErrors,
  findCrossFieldErrors,
  type DocumentInput,
} from '@/domain/documents/documentInput';
import { AppError } from '@/domain/errors';
import { parseInput } from '@/domain/fieldSchemas';

import { resolveClientId } from '../clients';
import { getTimestamp, getToday } from '../clock';
import { commitChange } from '../commitChange';
import { deleteUnreferencedImages } from '../fileCleanup';
import { addItemsToPriceList } from '../priceList';
import type { Services } from '../services';

import {
  assertActionAvailable,
  assertNoErrors,
  buildStoredContent,
  createNumberedDraft,
  reconcileGroup,
  takeClientSnapshot,
} from './documentSteps';
import { refreshReceiptBalance } from './receiptBalance';

/** Creates the document as a draft, or edits the stored one that has `input.id`. */
export function saveDocument(services: Services, uncheckedInput: DocumentInput): void {
  const { repository } = services;
  const input = parseInput(documentInputSchema, uncheckedInput);
  assertNoErrors(findCrossFieldErrors(input));
  const storedDocument = repository.findDocument(input.id);

  commitChange(services, () => {
    const clientId = input.client && resolveClientId(services, input.client);
    if (storedDocument) editDocument(services, storedDocument, input, clientId);
    else createDocument(services, input, clientId);
    addItemsToPriceList(services, input.currency, input.items, storedDocument?.items ?? []);
    repository.deleteEditorDraft(input.id);
  });

  if (storedDocument) deleteUnreferencedImages(services, listDocumentImagePaths(storedDocument));
}

function createDocument(services: Services, input: DocumentInput, clientId: string | null): void {
  const draft = createNumberedDraft(services, { ...input, clientId }, input);
  services.repository.insertDocuments([{ ...draft, id: input.id, signaturePath: input.newSignaturePath }]);
  storeLastUsedValues(services, input);
}

function editDocument(
  services: Services,
  stored: StoredDocument,
  input: DocumentInput,
  clientId: string | null,
): void {
  const { repository } = services;
  assertActionAvailable(services, stored, 'edit');
  const updatedAt = getTimestamp(services);

  if (clientId === stored.clientId && dequal(extractContent(input), extractContent(stored))) {
    if (input.newSignaturePath) {
      repository.updateDocumentState(stored.id, { signaturePath: input.newSignaturePath, updatedAt });
    }
    return;
  }

  const edited: StoredDocument = {
    ...stored,
    ...buildStoredContent(services, input),
    clientId,
    signaturePath: input.newSignaturePath,
    clientApproval: null,
    updatedAt,
  };
  if (stored.status !== 'draft') {
    assertNoErrors(findCompletenessErrors(clientId !== null, edited.totalCents));
    if (clientId !== stored.clientId) edited.clientSnapshot = takeClientSnapshot(services, clientId);
  }
  assertGroupInvariants(services, stored, edited);

  const isValidAgain =
    stored.status === 'expired' && edited.validUntil !== null && edited.validUntil >= getToday(services);
  if (isValidAgain || stored.clientApproval !== null) edited.status = 'sent';

  repository.updateDocumentRecord(refreshReceiptBalance(services, stored, edited));
  repository.replaceItemsAndPhotos(edited);
  reconcileGroup(services, stored.documentGroupId);
  if (!dequal(input.jobDetails, stored.jobDetails)) storeLastUsedValues(services, input);
}

function assertGroupInvariants(
  { repository }: Services,
  stored: StoredDocument,
  edited: StoredDocument,
): void {
  const group = repository.listGroupMembers(stored.documentGroupId);
  if (edited.clientId !== stored.clientId && group.length > 1) {
    throw new AppError(
      'clientSharedByGroup',
      `document ${stored.id} shares its client with ${group.length - 1} linked documents`,
    );
  }
  const errorCode = findTotalChangeError(stored, edited.totalCents, group);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `totalCents ${edited.totalCents} would overpay group ${stored.documentGroupId}`,
    );
  }
}

function storeLastUsedValues({ repository }: Services, { paymentMethod, jobDetails }: DocumentContent): void {
  if (!paymentMethod && !jobDetails) return;
  const settings = repository.getSettings();
  repository.saveSettings({
    ...settings,
    lastPaymentMethod: paymentMethod ?? settings.lastPaymentMethod,
    lastPaymentTerms: jobDetails?.paymentTerms || settings.lastPaymentTerms,
    lastWarranty: jobDetails?.warranty || settings.lastWarranty,
  });
}
