import { useEffect } from 'react';

import { useServices } from '@/context/services';
import { deleteOrphanFiles } from '@/operations/fileCleanup';

import { useQuoteExpiry } from '../useQuoteExpiry';
import { useToday } from '../useToday';

// Keeps the cleanup away from the first screen's rendering.
const CLEANUP_DELAY_MS = 5_000;

/** Expires quotes at startup and on a new day, and deletes orphan files shortly after startup. */
export function useBackgroundTasks(): void {
  const services = useServices();
  const today = useToday();
  const runQuoteExpiry = useQuoteExpiry();

  useEffect(runQuoteExpiry, [runQuoteExpiry, today]);

  useEffect(() => {
    const timer = setTimeout(
      () => void deleteOrphanFiles(services).catch(services.logError),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services]);
}
