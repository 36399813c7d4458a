import type { DocumentType } from '@/domain/documents/document';
import type { StatusLabel } from '@/domain/documents/status';
import type { Language } from '@/domain/locale';

import { termMessages } from './messages/terms';

export function getStatusName(
  label: StatusLabel,
  type: DocumentType | undefined,
  language: Language,
): string {
  const { statuses, invoiceStatuses } = termMessages[language];
  return (type === 'invoice' ? { ...statuses, ...invoiceStatuses } : statuses)[label];
}
