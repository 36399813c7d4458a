import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import { getToday } from '@/operations/clock';

import { subscribeToAppState } from './appState';

/** Today's calendar date, which is read again when the app returns to the foreground. */
export function useToday(): string {
  const services = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getToday(services));
}
