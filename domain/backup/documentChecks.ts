import type { DocumentRecord, StoredDocument } from '../documents/document';
import { deriveStatus, isUncancelledInvoice, type GroupMember } from '../documents/documentGroup';
import { findContentErrors, findFirstError } from '../documents/documentInput';
import { extractPrefix, formatDocumentNumber } from '../documents/numbering';
import { STATUSES_BY_TYPE } from '../documents/status';
import { calculateDocumentTotals } from '../documents/totals';
import { calculateLineTotal } from '../money/money';

import type { BackupViolation } from './backupFormat';

/** The few fields of a document that stay in memory until the whole backup has been read. */
export interface DocumentLinks
  extends
    GroupMember,
    Pick<
      DocumentRecord,
      'number' | 'seq' | 'currency' | 'clientId' | 'documentGroupId' | 'sourceDocumentId' | 'reissueOf'
    > {
  imagePaths: string[];
}

/** Checks the rules within one document that its schema cannot express. */
export function findDocumentViolation(document: StoredDocument): BackupViolation | undefined {
  if (!hasCorrectTotals(document)) return 'wrongTotal';
  const isValid =
    hasFieldsOfItsType(document) &&
    hasFieldsOfItsStatus(document) &&
    formatDocumentNumber(extractPrefix(document), document.seq) === document.number &&
    findFirstError(findContentErrors(document)) === undefined;
  return isValid ? undefined : 'invalidField';
}

/** Returns a member that breaks the rules for linked documents. */
export function findInconsistentMember(group: DocumentLinks[]): DocumentLinks | undefined {
  const [, secondInvoice] = group.filter(isUncancelledInvoice);
  const isInGroup = (documentId: string | null): boolean =>
    documentId === null || group.some(({ id }) => id === documentId);
  return (
    secondInvoice ??
    group.find(
      (member) =>
        member.clientId !== group[0]?.clientId ||
        member.currency !== group[0].currency ||
        !isInGroup(member.sourceDocumentId) ||
        !isInGroup(member.reissueOf) ||
        deriveStatus(member, group) !== member.status,
    )
  );
}

function hasCorrectTotals(document: StoredDocument): boolean {
  const { subtotalCents, taxCents, totalCents } = calculateDocumentTotals(document);
  return (
    document.items.every((item) => item.lineTotalCents === calculateLineTotal(item)) &&
    document.subtotalCents === subtotalCents &&
    document.taxCents === taxCents &&
    document.totalCents === totalCents
  );
}

function hasFieldsOfItsType(document: StoredDocument): boolean {
  const { type, simpleReceipt } = document;
  return (
    STATUSES_BY_TYPE[type].includes(document.status) &&
    (document.validUntil !== null) === (type === 'quote') &&
    (document.dueDate !== null) === (type === 'invoice') &&
    (document.paidDate !== null) === (type === 'receipt') &&
    (document.paymentMethod !== null) === (type === 'receipt') &&
    (simpleReceipt === null || (type === 'receipt' && document.items.length === 0))
  );
}

function hasFieldsOfItsStatus(document: StoredDocument): boolean {
  if (document.replacedAt !== null && isUncancelledInvoice(document)) return false;
  if (document.clientApproval !== null && document.status !== 'accepted') return false;

  const snapshots = [document.clientSnapshot, document.issuerSnapshot, document.presentationSnapshot];
  if (document.status === 'draft') return snapshots.every((snapshot) => snapshot === null);
  return !snapshots.includes(null) && document.clientId !== null && document.totalCents > 0;
}
