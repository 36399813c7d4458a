import { useCallback } from 'react';

import type { DocumentFilter, DocumentListEntry } from '@/domain/documents/documentFilter';
import type { Client } from '@/domain/parties/party';
import type { PriceListEntry } from '@/domain/priceList';
import { getToday } from '@/operations/clock';
import type { ClientFilter } from '@/operations/repository';

import { usePagedQuery, type PagedRows, type PageQuery } from './usePagedQuery';

/** `filter` must keep its identity between renders. */
export function useDocumentPages(filter: DocumentFilter): PagedRows<DocumentListEntry> {
  return usePagedQuery(
    useCallback<PageQuery<DocumentListEntry>>(
      (services, page) => services.repository.listDocuments(filter, getToday(services), page),
      [filter],
    ),
  );
}

export function useClientPages({ archived, searchText }: ClientFilter): PagedRows<Client> {
  return usePagedQuery(
    useCallback<PageQuery<Client>>(
      ({ repository }, page) => repository.listClients({ archived, searchText }, page),
      [archived, searchText],
    ),
  );
}

export function usePriceListPages(searchText: string): PagedRows<PriceListEntry> {
  return usePagedQuery(
    useCallback<PageQuery<PriceListEntry>>(
      ({ repository }, page) => repository.listPriceListEntries(searchText, page),
      [searchText],
    ),
  );
}
