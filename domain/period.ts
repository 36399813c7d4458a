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

export function getYearPeriod(year: number): Period {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function isWholeMonth({ startDate, endDate }: Period): boolean {
  const month = getMonthPeriod(startDate);
  return startDate === month.startDate && endDate === month.endDate;
}

/** Returns the first days of the 6 to 12 months that end with the period's last month. */
export function listChartMonths({ startDate, endDate }: Period): string[] {
  const periodMonthCount =
    differenceInCalendarMonths(parseCalendarDate(endDate), parseCalendarDate(startDate)) + 1;
  const length = Math.min(Math.max(periodMonthCount, MIN_CHART_MONTH_COUNT), MAX_CHART_MONTH_COUNT);
  return Array.from({ length }, (_, index) => getMonthPeriod(endDate, index + 1 - length).startDate);
}
