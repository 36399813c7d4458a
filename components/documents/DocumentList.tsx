import type { ReactElement, ReactNode } from 'react';

import { CardList } from '@/components/ui/cards/CardList';
import { useFormatter } from '@/context/locale';
import { getMonthStart } from '@/domain/calendarDate';
import type { DocumentFilter } from '@/domain/documents/documentFilter';
import { useDocumentPages } from '@/hooks/queries/usePagedLists';
import { capitalizeText } from '@/i18n/formatter';

import { DocumentRow, type DocumentRowOptions } from './DocumentRow';

interface DocumentListProps extends DocumentRowOptions {
  /** Must keep its identity between renders. */
  filter: DocumentFilter;
  header: ReactNode;
  emptyState: ReactElement;
  bottomClearance?: number;
}

/** The documents that match `filter`, newest first, in month sections. */
export function DocumentList({
  filter,
  showsDescription,
  showsBalance,
  ...listProps
}: DocumentListProps): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <CardList
      {...useDocumentPages(filter)}
      {...listProps}
      queryKey={filter}
      sections={{
        getKey: (entry) => getMonthStart(entry.issueDate),
        formatTitle: (month) => capitalizeText(formatDate(month, 'monthAndYear')),
      }}
      renderRow={(entry) => (
        <DocumentRow entry={entry} showsDescription={showsDescription} showsBalance={showsBalance} />
      )}
    />
  );
}
