import { FIGURES } from '@/domain/documents/documentFilter';
import { buildDocumentDetail, getDocument } from '@/operations/documents/readDocument';
import type { Services } from '@/operations/services';
import { getPeriodFigures } from '@/operations/summary';
import { renderDocumentHtml } from '@/templates/documentHtml';

export function getDetail(services: Services, documentId: string) {
  return buildDocumentDetail(services, getDocument(services, documentId));
}

export function listAllDocuments({ repository }: Services) {
  return repository
    .listStoredDocuments({ limit: 10_000 })
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export function extractText(markup: string) {
  return markup
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<\/?(strong|span)[^>]*>/g, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

export function getPrintedText(services: Services, documentId: string) {
  return extractText(renderDocumentHtml(getDetail(services, documentId), new Map()));
}

export function getFigureAmounts(
  services: Services,
  period = { startDate: '2000-01-01', endDate: '2099-12-31' },
) {
  const { figures } = getPeriodFigures(services, period)[0]!;
  return Object.fromEntries(FIGURES.map((figure) => [figure, figures[figure].amountCents]));
}
