import type { DocumentRecord, Presentation } from './document';
import type { DocumentListEntry, DocumentSum, Figure } from './documentFilter';
import type { Issuer } from './party';
import type { Period } from './period';

export interface CurrencyFigures {
  currency: string;
  figures: Record<Figure, DocumentSum>;
}

export interface ReportEntry
  extends
    DocumentListEntry,
    Pick<DocumentRecord, 'paidDate' | 'paymentMethod' | 'taxCents' | 'sourceDocumentNumber'> {
  clientTaxId: string;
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
