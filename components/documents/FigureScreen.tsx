import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { Amount } from '@/components/ui/Amount';
import { Caption } from '@/components/ui/Caption';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/screens/Screen';
import { StackHeader } from '@/components/ui/screens/StackHeader';
import { useFormatter, useMessages } from '@/context/locale';
import type { FigureFilter } from '@/hooks/navigation';
import { useQuery } from '@/hooks/queries/useQuery';
import { documentListMessages } from '@/i18n/messages/documents';
import { termMessages } from '@/i18n/messages/terms';
import type { Services } from '@/operations/services';
import { sumDocumentsOrZero } from '@/operations/summary';

import { DocumentList } from './DocumentList';

/** Exactly the documents that make up one figure of Summary, of a client or of the banner. */
export function FigureScreen({ filter }: { filter: FigureFilter }): ReactElement {
  const terms = useMessages(termMessages);
  const messages = useMessages(documentListMessages);
  const { formatPeriod } = useFormatter();
  const sums = useQuery(useCallback((services: Services) => sumDocumentsOrZero(services, filter), [filter]));

  const header = sums.map(({ currency, amountCents, documentCount }) => (
    <View key={currency} className="rounded-card bg-banner px-4 py-3.5">
      <Caption color="onBanner">{terms.documentCount(documentCount)}</Caption>
      <Amount
        amountCents={amountCents}
        currency={currency}
        size="largeAmount"
        weight="bold"
        color="onBanner"
      />
    </View>
  ));

  return (
    <Screen>
      <StackHeader
        title={terms.figures[filter.figure]}
        subtitle={filter.period && formatPeriod(filter.period)}
      />
      <DocumentList
        filter={filter}
        header={header}
        showsBalance={filter.figure === 'open'}
        emptyState={
          <EmptyState icon="file-tray-outline" title={messages.emptyTitle} hint={messages.figureEmptyHint} />
        }
      />
    </Screen>
  );
}
