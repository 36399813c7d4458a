import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/services';
import { getToday } from '@/operations/clock';

export function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Today's calendar date, which is read again when the app returns to the foreground. */
export function useToday(): string {
  const services = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getToday(services));
}
