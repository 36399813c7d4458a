import type { ReactElement } from 'react';

import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { IconTile } from '@/components/ui/IconTile';
import { useMessages } from '@/context/locale';
import type { DocumentRecord } from '@/domain/documents/document';
import type { Party } from '@/domain/parties/party';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import { TYPE_ICONS } from '@/theme/icons';

export interface SignedDocumentSummary extends Pick<DocumentRecord, 'type' | 'totalCents' | 'currency'> {
  /** Undefined before the first save. */
  number: string | undefined;
  client: Party | null;
}

export function SignedDocumentCard({ summary }: { summary: SignedDocumentSummary }): ReactElement {
  const { type, number = '', client, totalCents, currency } = summary;
  const terms = useMessages(termMessages);
  const { noClient } = useMessages(documentListMessages);
  return (
    <Card>
      <ListRow
        title={client?.name || noClient}
        subtitle={`${terms.types[type]} ${number}`}
        isTitleBold
        maxLineCount={1}
        leading={<IconTile {...TYPE_ICONS[type]} />}
        trailing={<Amount amountCents={totalCents} currency={currency} />}
      />
    </Card>
  );
}
