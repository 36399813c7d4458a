import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '@/components/ui/cards/Card';
import { ListRow } from '@/components/ui/cards/ListRow';
import { useFormatter, useMessages } from '@/context/locale';
import type { BackupHeader } from '@/domain/backup/backupFormat';
import { backupMessages } from '@/i18n/messages/backup';

/** `children` is an optional first row. */
export function RecordCountCard({
  counts,
  children,
}: PropsWithChildren<{ counts: BackupHeader['counts'] }>): ReactElement {
  const { sections } = useMessages(backupMessages);
  const { formatInteger } = useFormatter();
  return (
    <Card>
      {children}
      <ListRow title={sections.documents} value={formatInteger(counts.documents)} />
      <ListRow title={sections.clients} value={formatInteger(counts.clients)} />
      <ListRow title={sections.images} value={formatInteger(counts.images)} />
    </Card>
  );
}
