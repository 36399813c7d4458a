import { useCallback } from 'react';

import { useServices } from '@/context/services';
import { expireQuotes } from '@/operations/documents/changeStatus';
import { runAndLogError } from '@/operations/runAndLogError';

/** The user did not ask for the expiry and it runs again soon, so a failure is only logged. */
export function useQuoteExpiry(): () => void {
  const services = useServices();
  return useCallback(() => runAndLogError(services, () => expireQuotes(services)), [services]);
}
