import { create } from 'zustand';

import type { DocumentType } from '@/domain/documents/document';
import { listStatusFilters, type DocumentFilter, type StatusFilter } from '@/domain/documents/documentFilter';

/** The filters of the Documents tab. */
export const useDocumentFilterStore = create<Pick<DocumentFilter, 'type' | 'status' | 'searchText'>>(
  () => ({}),
);

export function setTypeFilter(type: DocumentType | undefined): void {
  useDocumentFilterStore.setState(({ status }) => ({
    type,
    status: listStatusFilters(type).find((choice) => choice === status),
  }));
}

export function setStatusFilter(status: StatusFilter | undefined): void {
  useDocumentFilterStore.setState({ status });
}

/** Undefined closes the search field. */
export function setSearchFilter(searchText: string | undefined): void {
  useDocumentFilterStore.setState({ searchText });
}

export function clearFilters(): void {
  useDocumentFilterStore.setState({}, true);
}
