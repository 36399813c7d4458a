import type { CurrencySum, DocumentFilter, DocumentSum, Figure } from '@/domain/documents/documentFilter';
import { getMonthPeriod, listChartMonths, type Period } from '@/domain/period';
import type { CurrencyFigures } from '@/domain/report';

import { getToday } from './clock';
import type { Services } from './services';

export interface MonthlySums {
  /** The month's first day. */
  month: string;
  invoicedCents: number;
  receivedCents: number;
}

export interface CurrencySummary extends CurrencyFigures {
  overdueCount: number;
  months: MonthlySums[];
}

interface Receivables {
  openSums: CurrencySum[];
  overdueCount: number;
  waitingQuoteCount: number;
}

function findSum(sums: CurrencySum[], currency: string): DocumentSum {
  const { documentCount = 0, amountCents = 0 } = sums.find((sum) => sum.currency === currency) ?? {};
  return { documentCount, amountCents };
}

/** One entry per currency of the period's documents, the profile's first. Never empty. */
export function getPeriodFigures(services: Services, period: Period): CurrencyFigures[] {
  const { repository } = services;
  const today = getToday(services);
  const sumFigure = (figure: Figure): CurrencySum[] => repository.sumDocuments({ figure, period }, today);
  const quoted = sumFigure('quoted');
  const accepted = sumFigure('accepted');
  const invoiced = sumFigure('invoiced');
  const open = sumFigure('open');
  const received = sumFigure('received');

  const profileCurrency = repository.getProfile().currency;
  const currencies = [...new Set([...quoted, ...invoiced, ...received].map((sum) => sum.currency))];
  currencies.sort((first, second) => Number(second === profileCurrency) - Number(first === profileCurrency));

  return (currencies.length > 0 ? currencies : [profileCurrency]).map((currency) => ({
    currency,
    figures: {
      quoted: findSum(quoted, currency),
      accepted: findSum(accepted, currency),
      invoiced: findSum(invoiced, currency),
      open: findSum(open, currency),
      received: findSum(received, currency),
    },
  }));
}

export function getSummary(services: Services, period: Period): CurrencySummary[] {
  const { repository } = services;
  const today = getToday(services);
  const months = listChartMonths(period);
  const chartPeriod = {
    startDate: months[0] ?? period.startDate,
    endDate: getMonthPeriod(period.endDate).endDate,
  };
  const invoicedByMonth = repository.sumDocumentsByMonth({ figure: 'invoiced', period: chartPeriod }, today);
  const receivedByMonth = repository.sumDocumentsByMonth({ figure: 'received', period: chartPeriod }, today);
  const overdue = repository.sumDocuments({ status: 'overdue', period }, today);

  return getPeriodFigures(services, period).map(({ currency, figures }) => ({
    currency,
    figures,
    overdueCount: findSum(overdue, currency).documentCount,
    months: months.map((month) => ({
      month,
      invoicedCents: findSum(
        invoicedByMonth.filter((sum) => sum.month === month),
        currency,
      ).amountCents,
      receivedCents: findSum(
        receivedByMonth.filter((sum) => sum.month === month),
        currency,
      ).amountCents,
    })),
  }));
}

/** The all-time figures of the banner on Documents. */
export function getReceivables(services: Services): Receivables {
  const { repository } = services;
  const today = getToday(services);
  return {
    openSums: sumDocumentsOrZero(services, { figure: 'open' }),
    overdueCount: repository.countDocuments({ status: 'overdue' }, today),
    waitingQuoteCount: repository.countDocuments({ type: 'quote', status: 'sent' }, today),
  };
}

/** Sums per currency; when no document matches, one sum of 0 in the profile's currency. */
export function sumDocumentsOrZero(services: Services, filter: DocumentFilter): CurrencySum[] {
  const { repository } = services;
  const sums = repository.sumDocuments(filter, getToday(services));
  return sums.length > 0
    ? sums
    : [{ currency: repository.getProfile().currency, documentCount: 0, amountCents: 0 }];
}
