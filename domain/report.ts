import type { DocumentRecord, Presentation } from './documents/document';
import type { DocumentListEntry, DocumentSum, Figure } from './documents/documentFilter';
import type { Issuer } from './parties/party';
import type { Period } from './period';

export interface CurrencyFigures {
  currency: string;
  figures: Record<Figure, DocumentSum>;
}

export interface ReportEntry
  extends
    DocumentListEntry,
    Pick<DocumentRecord, 'paymentMethod' | 'taxCents' | 'balanceAfterCents' | 'sourceDocumentNumber'> {
  clientTaxId: string;
  /** Whether the entry's group has an active invoice. */
  hasInvoice: boolean;
}

/** A period's active documents and their sums, for the accountant. */
export interface Report {
  period: Period;
  createdDate: string;
  issuer: Issuer;
  presentation: Presentation;
  currencyFigures: CurrencyFigures[];
  entries: ReportEntry[];
}

/** A sale's tax counts once: on its invoice, or else on its receipt for the whole total. */
export function isTaxedSale({ type, hasInvoice, balanceAfterCents }: ReportEntry): boolean {
  return type === 'invoice' || (type === 'receipt' && !hasInvoice && balanceAfterCents === null);
}
