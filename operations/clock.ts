import { formatCalendarDate } from '@/domain/calendarDate';

import type { Services } from './services';

export function getToday({ getCurrentTime }: Services): string {
  return formatCalendarDate(getCurrentTime());
}

export function getTimestamp({ getCurrentTime }: Services): string {
  return getCurrentTime().toISOString();
}
