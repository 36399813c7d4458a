import type { BackupStatus } from '@/domain/backup/backupStatus';
import type { DocumentRecord, DocumentType, StoredDocument } from '@/domain/documents/document';
import type { CurrencySum, DocumentFilter, DocumentListEntry } from '@/domain/documents/documentFilter';
import type { GroupMember } from '@/domain/documents/documentGroup';
import type { NumberingSetting, UsedSeries } from '@/domain/documents/numbering';
import type { EditorDraft } from '@/domain/forms/editorDraft';
import type { BusinessProfile, Client } from '@/domain/parties/party';
import type { Period } from '@/domain/period';
import type { PriceListEntry } from '@/domain/priceList';
import type { ReportEntry } from '@/domain/report';
import type { Settings, TaxRate } from '@/domain/settings';

export const LIST_PAGE_SIZE = 40;

/** A keyset page: up to `limit` rows that follow the row `after`. */
export interface PageRequest<Row> {
  limit: number;
  after?: Row;
}

type DocumentStateChange = Partial<
  Pick<DocumentRecord, 'status' | 'signaturePath' | 'clientApproval' | 'replacedAt' | 'pdfPath' | 'updatedAt'>
>;

export interface DocumentRepository {
  findDocument(documentId: string): StoredDocument | undefined;
  hasDocuments(): boolean;
  hasDocument(documentId: string): boolean;
  /** In id order, for a backup. */
  listStoredDocuments(page: PageRequest<StoredDocument>): StoredDocument[];
  listGroupMembers(documentGroupId: string): GroupMember[];
  insertDocuments(documents: StoredDocument[]): void;
  /** Rewrites the document's row, and leaves its items and photos. */
  updateDocumentRecord(document: DocumentRecord): void;
  replaceItemsAndPhotos(document: StoredDocument): void;
  updateDocumentState(documentId: string, change: DocumentStateChange): void;
  deleteDocument(documentId: string): void;
}

export interface DocumentQueryRepository {
  /** Newest first. `today` decides which invoices are overdue. */
  listDocuments(
    filter: DocumentFilter,
    today: string,
    page: PageRequest<DocumentListEntry>,
  ): DocumentListEntry[];
  /** In creation order. */
  listGroupEntries(documentGroupId: string): DocumentListEntry[];
  /** The period's active documents, oldest first. */
  listReportEntries(period: Period): ReportEntry[];
  listQuoteIdsToExpire(today: string): string[];
  countDocuments(filter: DocumentFilter, today: string): number;
  sumDocuments(filter: DocumentFilter, today: string): CurrencySum[];
  /** `month` is the month's first day. */
  sumDocumentsByMonth(filter: DocumentFilter, today: string): (CurrencySum & { month: string })[];
}

export interface ClientFilter {
  archived: boolean;
  searchText: string;
}

export interface ClientRepository {
  findClient(clientId: string): Client | undefined;
  /** In name order. */
  listClients(filter: ClientFilter, page: PageRequest<Client>): Client[];
  /** Ignores case and accents, and leaves out archived clients. */
  listClientsNamed(name: string): Client[];
  /** The unarchived clients of the newest documents. */
  listRecentClients(limit: number): Client[];
  countClients(): number;
  insertClients(clients: Client[]): void;
  updateClient(client: Client): void;
  deleteClient(clientId: string): void;
}

export interface PriceListRepository {
  findPriceListEntry(currency: string, description: string): PriceListEntry | undefined;
  /** In description order. */
  listPriceListEntries(searchText: string, page: PageRequest<PriceListEntry>): PriceListEntry[];
  listMostUsedEntries(currency: string, searchText: string, limit: number): PriceListEntry[];
  /** An entry with a known currency and description updates the stored one and adds to its `useCount`. */
  upsertPriceListEntries(entries: PriceListEntry[]): void;
  countPriceListEntries(): number;
  replacePriceListTaxRate(previousRate: TaxRate | null, rate: TaxRate | null): void;
  deletePriceListEntry(entryId: string): void;
}

export interface SettingsRepository {
  hasProfile(): boolean;
  getProfile(): BusinessProfile;
  saveProfile(profile: BusinessProfile): void;
  getSettings(): Settings;
  saveSettings(settings: Settings): void;
  getNumberingSetting(type: DocumentType): NumberingSetting;
  saveNumberingSetting(setting: NumberingSetting): void;
  listUsedSeries(): UsedSeries[];
  saveUsedSeries(series: UsedSeries): void;
}

/** State of this installation, which a backup leaves out. */
export interface DeviceStateRepository {
  listEditorDrafts(): EditorDraft[];
  saveEditorDraft(draft: EditorDraft): void;
  deleteEditorDraft(documentId: string): void;
  getBackupStatus(): BackupStatus;
  updateBackupStatus(change: Partial<BackupStatus>): void;
}

/** Covers the images that the profile and the documents refer to. */
export interface ImageReferenceRepository {
  isImageReferenced(path: string): boolean;
  listReferencedImagePaths(): string[];
}

export interface Repository
  extends
    DocumentRepository,
    DocumentQueryRepository,
    ClientRepository,
    PriceListRepository,
    SettingsRepository,
    DeviceStateRepository,
    ImageReferenceRepository {
  /** `task` must be synchronous. Foreign keys are checked at the commit, after which listeners are called. */
  runTransaction<Result>(task: () => Result): Result;
  /** Empties every table. */
  deleteAllRows(): void;
  /** Removes deleted rows from the database file. Call it outside a transaction. */
  compactDatabase(): void;
  /** The number of transactions committed since the database was opened. */
  getRevision: () => number;
  /** Returns the unsubscribe function. */
  addCommitListener: (listener: () => void) => () => void;
}
