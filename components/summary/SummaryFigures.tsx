import type { ReactElement } from 'react';

import { useFormatter, useMessages } from '@/context/locale';
import type { CurrencySum, Figure } from '@/domain/documents/documentFilter';
import { scaleHalfUp } from '@/domain/money/money';
import type { Period } from '@/domain/period';
import type { FigureFilter } from '@/hooks/navigation';
import { documentListMessages } from '@/i18n/messages/documents';
import { summaryMessages } from '@/i18n/messages/summary';
import type { CurrencySummary } from '@/operations/summary';

import { FigureCard } from './FigureCard';
import { FigureGrid } from './FigureGrid';

interface SummaryFiguresProps {
  summary: CurrencySummary;
  period: Period;
  periodName: string | undefined;
  /** Only a finished month compares fairly with the one before it. */
  comparesWithPreviousMonth: boolean;
}

export function SummaryFigures({
  summary,
  period,
  periodName,
  comparesWithPreviousMonth,
}: SummaryFiguresProps): ReactElement {
  const { currency, figures, overdueCount, months } = summary;
  const messages = useMessages(summaryMessages);
  const formatOverdueCount = useMessages(documentListMessages).overdueCount;
  const { formatDate } = useFormatter();
  const quoteCount = figures.quoted.documentCount;

  const getFigureProps = (figure: Figure): { filter: FigureFilter; sums: CurrencySum[] } => ({
    filter: { figure, currency, period },
    sums: [{ currency, ...figures[figure] }],
  });

  function describeChange(): string | false {
    const previous = months.at(-2);
    if (!previous || previous.receivedCents === 0) return false;
    const differenceCents = figures.received.amountCents - previous.receivedCents;
    const percent = scaleHalfUp(100, Math.abs(differenceCents), previous.receivedCents);
    if (percent === 0) return false;
    const monthName = formatDate(previous.month, 'month');
    return differenceCents > 0
      ? messages.moreThan(percent, monthName)
      : messages.lessThan(percent, monthName);
  }

  return (
    <FigureGrid>
      <FigureCard
        {...getFigureProps('received')}
        isProminent
        title={periodName && messages.receivedIn(periodName)}
        captionSuffix={comparesWithPreviousMonth && describeChange()}
      />
      <FigureCard {...getFigureProps('quoted')} />
      <FigureCard
        {...getFigureProps('accepted')}
        captionSuffix={quoteCount > 0 && `${scaleHalfUp(100, figures.accepted.documentCount, quoteCount)}%`}
      />
      <FigureCard {...getFigureProps('invoiced')} />
      <FigureCard
        {...getFigureProps('open')}
        isSuffixHighlighted
        captionSuffix={overdueCount > 0 && formatOverdueCount(overdueCount)}
      />
    </FigureGrid>
  );
}
