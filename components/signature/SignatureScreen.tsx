import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/ui/screens/MissingRecordScreen';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { calculateDraftTotals } from '@/domain/forms/editorDraft';
import type { SignatureTarget } from '@/domain/signatureTarget';
import { useDocumentDetail, useProfile } from '@/hooks/queries/useStoredData';
import { signatureMessages } from '@/i18n/messages/signature';
import { signDocument } from '@/operations/documents/signDocument';
import { openEditorStores } from '@/store/editorStore';

import { ApprovalPad } from './ApprovalPad';
import { SavedSignaturePad } from './SavedSignaturePad';
import { SignaturePad } from './SignaturePad';
import { SignedDocumentCard, type SignedDocumentSummary } from './SignedDocumentCard';

export function SignatureScreen({
  target,
  documentId,
}: {
  target: SignatureTarget;
  documentId: string;
}): ReactElement {
  const services = useServices();
  const detail = useDocumentDetail(documentId);
  const editorState = openEditorStores.get(documentId)?.getState();

  if (target === 'profile') return <SavedSignaturePad />;
  if (target === 'editor' && editorState) {
    const { draft, storedDocument, updateDraft } = editorState;
    const summary = { ...draft, ...calculateDraftTotals(draft), number: storedDocument?.number };
    return (
      <IssuerSignaturePad
        summary={summary}
        onAccept={(newSignaturePath) => updateDraft({ newSignaturePath })}
      />
    );
  }
  if (target === 'editor' || !detail) return <MissingRecordScreen />;

  const summary = { ...detail.document, client: detail.client };
  if (target === 'approval') return <ApprovalPad quoteId={documentId} summary={summary} />;
  return (
    <IssuerSignaturePad summary={summary} onAccept={(path) => signDocument(services, documentId, path)} />
  );
}

function IssuerSignaturePad({
  summary,
  onAccept,
}: {
  summary: SignedDocumentSummary;
  onAccept: (signaturePath: string) => void;
}): ReactElement {
  const messages = useMessages(signatureMessages);
  const profile = useProfile();
  return (
    <SignaturePad
      title={messages.signTitle[summary.type]}
      signerName={profile.name}
      savedSignaturePath={profile.signaturePath}
      onAccept={onAccept}
    >
      <SignedDocumentCard summary={summary} />
    </SignaturePad>
  );
}
