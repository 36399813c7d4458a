// Steps that the document operations share. Those that write run inside their caller's transaction.

import type { DocumentContent, DocumentRecord, StoredDocument } from '@/domain/documents/document';
import { getAvailableActions, type DocumentAction } from '@/domain/documents/documentActions';
import { extractContent } from '@/domain/documents/documentContent';
import { deriveStatus } from '@/domain/documents/documentGroup';
import {
  findCompletenessErrors,
  findFirstError,
  type DocumentErrors,
} from '@/domain/documents/documentInput';
import { getStatusAfterDraft } from '@/domain/documents/status';
import { calculateDocumentTotals } from '@/domain/documents/totals';
import { AppError } from '@/domain/errors';
import { calculateLineTotal } from '@/domain/money/money';
import { extractParty, type Party } from '@/domain/parties/party';

import { getClient } from '../clients';
import { getTimestamp } from '../clock';
import { allocateNumber } from '../numbering';
import type { Services } from '../services';
import { getCurrentPresentation } from '../settings';

type StoredContent = Pick<
  StoredDocument,
  keyof DocumentContent | 'subtotalCents' | 'taxCents' | 'totalCents'
>;

export function assertNoErrors(errors: DocumentErrors): void {
  const error = findFirstError(errors);
  if (error) throw new AppError(error.code, `document field "${error.field}" violates rule ${error.code}`);
}

export function buildStoredContent({ createId }: Services, content: DocumentContent): StoredContent {
  const { subtotalCents, taxCents, totalCents } = calculateDocumentTotals(content);
  const items = content.items.map((item) => ({
    ...item,
    id: createId(),
    lineTotalCents: calculateLineTotal(item),
  }));
  return { ...extractContent(content), items, subtotalCents, taxCents, totalCents };
}

/** Returns an unlinked draft with the next number of its type. The caller inserts it. */
export function createNumberedDraft(
  services: Services,
  fields: Pick<DocumentRecord, 'type' | 'currency' | 'clientId'>,
  content: DocumentContent,
): StoredDocument {
  return buildDraftDocument(
    services,
    { ...fields, ...allocateNumber(services.repository, fields.type) },
    content,
  );
}

export function buildDraftDocument(
  services: Services,
  {
    type,
    number,
    seq,
    currency,
    clientId,
  }: Pick<DocumentRecord, 'type' | 'number' | 'seq' | 'currency' | 'clientId'>,
  content: DocumentContent,
): StoredDocument {
  const createdAt = getTimestamp(services);
  return {
    ...buildStoredContent(services, content),
    id: services.createId(),
    type,
    number,
    seq,
    status: 'draft',
    currency,
    clientId,
    clientSnapshot: null,
    issuerSnapshot: null,
    presentationSnapshot: null,
    signaturePath: null,
    clientApproval: null,
    documentGroupId: services.createId(),
    sourceDocumentId: null,
    sourceDocumentNumber: null,
    balanceAfterCents: null,
    reissueOf: null,
    replacedDocumentNumber: null,
    replacedAt: null,
    pdfPath: null,
    sentAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

export function takeClientSnapshot(services: Services, clientId: string | null): Party | null {
  return clientId === null ? null : extractParty(getClient(services, clientId));
}

/** Checks that `draft` is complete, and returns it sent or issued, with its snapshots. The caller stores it. */
export function buildActiveDocument(services: Services, draft: StoredDocument): StoredDocument {
  assertNoErrors(findCompletenessErrors(draft.clientId !== null, draft.totalCents));
  const profile = services.repository.getProfile();
  if (profile.name === '') {
    throw new AppError(
      'businessNameRequired',
      `document ${draft.id} cannot leave draft while profile.name is empty`,
    );
  }

  const sentAt = getTimestamp(services);
  return {
    ...draft,
    status: getStatusAfterDraft(draft.type),
    clientSnapshot: takeClientSnapshot(services, draft.clientId),
    issuerSnapshot: { ...extractParty(profile), logoPath: profile.logoPath },
    presentationSnapshot: getCurrentPresentation(services),
    sentAt,
    updatedAt: sentAt,
  };
}

export function activateIfDraft(services: Services, document: StoredDocument): void {
  if (document.status === 'draft') {
    services.repository.updateDocumentRecord(buildActiveDocument(services, document));
  }
}

/** Brings the statuses of a group's quote and invoice in line with its other documents. */
export function reconcileGroup(services: Services, documentGroupId: string): void {
  const { repository } = services;
  const group = repository.listGroupMembers(documentGroupId);
  for (const member of group) {
    const status = deriveStatus(member, group);
    if (status !== member.status) {
      repository.updateDocumentState(member.id, { status, updatedAt: getTimestamp(services) });
    }
  }
}

export function assertActionAvailable(
  { repository }: Services,
  document: StoredDocument,
  action: DocumentAction,
): void {
  if (!getAvailableActions(document, repository.listGroupMembers(document.documentGroupId))[action]) {
    throw new AppError(
      'actionUnavailable',
      `action ${action} is not available for ${document.status} ${document.type} ${document.id}`,
    );
  }
}
