import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { formatCalendarDate, getMonthStart, parseCalendarDate } from './calendarDate';

/** Includes both ends. */
export interface Period {
  startDate: string;
  endDate: string;
}

const MIN_CHART_MONTH_COUNT = 6;
const MAX_CHART_MONTH_COUNT = 12;

export function getMonthPeriod(date: string, monthOffset = 0): Period {
  const start = addMonths(parseCalendarDate(getMonthStart(date)), monthOffset);
  return { startDate: formatCalendarDate(start), endDate: formatCalendarDate(endOfMonth(start)) };
}

export const PERIOD_KINDS = ['thisMonth', 'lastMonth', 'year', 'custom'] as const;

/** The state of Summary's period controls. */
export interface PeriodSelection {
  kind: (typeof PERIOD_KINDS)[number];
  year: number;
  customPeriod: Period;
}

export function createPeriodSelection(today: string): PeriodSelection {
  return {
    kind: 'thisMonth',
    year: parseCalendarDate(today).getFullYear(),
    customPeriod: { startDate: getMonthStart(today), endDate: today },
  };
}

export function resolvePeriod({ kind, year, customPeriod }: PeriodSelection, today: string): Period {
  if (kind === 'custom') return customPeriod;
  if (kind === 'year') return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  return getMonthPeriod(today, kind === 'lastMonth' ? -1 : 0);
}

/** Returns the first days of the 6 to 12 months that end with the period's last month. */
export function listChartMonths({ startDate, endDate }: Period): string[] {
  const periodMonthCount =
    differenceInCalendarMonths(parseCalendarDate(endDate), parseCalendarDate(startDate)) + 1;
  const length = Math.min(Math.max(periodMonthCount, MIN_CHART_MONTH_COUNT), MAX_CHART_MONTH_COUNT);
  return Array.from({ length }, (_, index) => getMonthPeriod(endDate, index + 1 - length).startDate);
}
