import type { DocumentType, StoredDocument } from '@/domain/documents/document';
import { createBlankContent, extractContent } from '@/domain/documents/documentContent';
import type { GroupMember } from '@/domain/documents/documentGroup';
import type { DocumentInput } from '@/domain/documents/documentInput';
import {
  createEditorDraft,
  hasDraftChanged,
  listDraftImagePaths,
  type EditorDraft,
} from '@/domain/forms/editorDraft';
import { extractParty, type Party } from '@/domain/parties/party';

import { getClient } from '../clients';
import { getToday } from '../clock';
import { deleteUnreferencedImages } from '../fileCleanup';
import type { Services } from '../services';

/** A new document, or the id of a stored document or of recovered work. */
export type EditorTarget = { type: DocumentType; clientId?: string } | { documentId: string };

export interface EditorSession {
  draft: EditorDraft;
  /** What `draft` is compared with to find unsaved changes. */
  initialDraft: EditorDraft;
  storedDocument: StoredDocument | undefined;
  /** The stored document and those linked to it; empty for a new document. */
  group: GroupMember[];
}

/** Returns undefined when an id in `target` is unknown. */
export function loadEditorSession(services: Services, target: EditorTarget): EditorSession | undefined {
  const { repository } = services;
  if ('type' in target) {
    const { type, clientId = null } = target;
    return clientId === null || repository.findClient(clientId)
      ? createBlankSession(services, type, clientId)
      : undefined;
  }

  const recoveredDraft = repository.listEditorDrafts().find((draft) => draft.id === target.documentId);
  const storedDocument = repository.findDocument(target.documentId);
  if (!storedDocument) {
    return (
      recoveredDraft && { ...createBlankSession(services, recoveredDraft.type, null), draft: recoveredDraft }
    );
  }

  const { id, type, currency, clientId, clientSnapshot, documentGroupId } = storedDocument;
  const initialDraft = buildInitialEditorDraft(
    services,
    { ...extractContent(storedDocument), id, type, currency },
    clientId,
    clientSnapshot,
  );
  return {
    draft: recoveredDraft ?? initialDraft,
    initialDraft,
    storedDocument,
    group: repository.listGroupMembers(documentGroupId),
  };
}

/** Stores unsaved work for recovery. It notifies no listener, so typing re-renders no other screen. */
export function autosaveEditorDraft({ repository }: Services, { draft, initialDraft }: EditorSession): void {
  if (hasDraftChanged(draft, initialDraft)) repository.saveEditorDraft(draft);
  else repository.deleteEditorDraft(draft.id);
}

export function discardEditorDraft(services: Services, draft: EditorDraft): void {
  const { repository } = services;
  repository.runTransaction(() => repository.deleteEditorDraft(draft.id));
  deleteUnreferencedImages(services, listDraftImagePaths(draft));
}

function createBlankSession(services: Services, type: DocumentType, clientId: string | null): EditorSession {
  const { repository, createId } = services;
  const content = createBlankContent(type, getToday(services), repository.getSettings());
  const draft = buildInitialEditorDraft(
    services,
    { ...content, id: createId(), type, currency: repository.getProfile().currency },
    clientId,
  );
  return { draft, initialDraft: draft, storedDocument: undefined, group: [] };
}

function buildInitialEditorDraft(
  services: Services,
  fields: Omit<DocumentInput, 'client' | 'newSignaturePath'>,
  clientId: string | null,
  clientSnapshot: Party | null = null,
): EditorDraft {
  const client =
    clientId === null
      ? null
      : { ...extractParty(clientSnapshot ?? getClient(services, clientId)), id: clientId };
  return createEditorDraft(
    { ...fields, client, newSignaturePath: null },
    services.device.getLocale().decimalSeparator,
  );
}
