import type { DocumentType } from '@/domain/document';
import type { Language } from '@/domain/locale';
import type { StatusLabel } from '@/domain/status';

import { termMessages } from './messages/terms';

export function getStatusName(
  label: StatusLabel,
  type: DocumentType | undefined,
  language: Language,
): string {
  const { statuses, invoiceStatuses } = termMessages[language];
  return (type === 'invoice' ? { ...statuses, ...invoiceStatuses } : statuses)[label];
}
