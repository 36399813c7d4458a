import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/ui/fields/TextField';
import { useMessages } from '@/context/locale';
import { useServices } from '@/context/services';
import { signatureMessages } from '@/i18n/messages/signature';
import { termMessages } from '@/i18n/messages/terms';
import { approveQuote } from '@/operations/documents/signDocument';

import { SignaturePad } from './SignaturePad';
import { SignedDocumentCard, type SignedDocumentSummary } from './SignedDocumentCard';

export function ApprovalPad({
  quoteId,
  summary,
}: {
  quoteId: string;
  summary: SignedDocumentSummary;
}): ReactElement {
  const services = useServices();
  const terms = useMessages(termMessages);
  const messages = useMessages(signatureMessages);
  const [name, setName] = useState(summary.client?.name ?? '');
  const isNameMissing = name.trim() === '';
  return (
    <SignaturePad
      title={terms.clientApproval}
      signerName={name}
      isIncomplete={isNameMissing}
      onAccept={(signaturePath) => approveQuote(services, quoteId, { name, signaturePath })}
    >
      <SignedDocumentCard summary={summary} />
      <TextField
        label={messages.signerName}
        value={name}
        errorCode={isNameMissing ? 'nameRequired' : undefined}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setName}
      />
    </SignaturePad>
  );
}
