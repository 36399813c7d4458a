import { useState } from 'react';

import { useServices } from '@/context/services';
import { LIST_PAGE_SIZE, type PageRequest } from '@/operations/repository';
import type { Services } from '@/operations/services';

import { useDataVersion } from './useQuery';

export type PageQuery<Row> = (services: Services, page: PageRequest<Row>) => Row[];

export interface PagedRows<Row> {
  rows: Row[];
  loadNextPage: () => void;
}

interface LoadedRows<Row> {
  listPage: PageQuery<Row>;
  dataVersion: string;
  rows: Row[];
  hasNextPage: boolean;
}

/** Loads keyset pages. A new `listPage` starts over; a data change reloads the rows already shown. */
export function usePagedQuery<Row>(listPage: PageQuery<Row>): PagedRows<Row> {
  const services = useServices();
  const dataVersion = useDataVersion();

  function loadRows(limit: number, previousRows: Row[] = []): LoadedRows<Row> {
    const newRows = listPage(services, { limit, after: previousRows.at(-1) });
    return {
      listPage,
      dataVersion,
      rows: [...previousRows, ...newRows],
      hasNextPage: newRows.length === limit,
    };
  }

  const [loaded, setLoaded] = useState(() => loadRows(LIST_PAGE_SIZE));
  if (loaded.listPage !== listPage) setLoaded(loadRows(LIST_PAGE_SIZE));
  else if (loaded.dataVersion !== dataVersion) {
    setLoaded(loadRows(Math.max(LIST_PAGE_SIZE, loaded.rows.length + 1)));
  }

  return {
    rows: loaded.rows,
    loadNextPage() {
      if (loaded.hasNextPage) setLoaded(loadRows(LIST_PAGE_SIZE, loaded.rows));
    },
  };
}
