import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a local `YYYY-MM-DD` string, so string order is date order.

/** Parses in local time: `new Date(date)` gives UTC midnight, which is the previous day at UTC-3. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function formatCalendarDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns the first day of the month, which also serves as the month's key. */
export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function convertTimestampToDate(timestamp: string): string {
  return formatCalendarDate(new Date(timestamp));
}
