import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/context/services';
import type { Services } from '@/operations/services';

import { useToday } from '../useToday';

/** Changes after each commit and on a new day, when stored data may read differently. */
export function useDataVersion(): string {
  const { repository } = useServices();
  return `${useSyncExternalStore(repository.addCommitListener, repository.getRevision)} ${useToday()}`;
}

/** Runs a synchronous read, and again when the data changes. `query` must keep its identity between renders. */
export function useQuery<Result>(query: (services: Services) => Result): Result {
  const services = useServices();
  const dataVersion = useDataVersion();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `dataVersion` stands for the database that `query` reads.
  return useMemo(() => query(services), [query, services, dataVersion]);
}
