import type { ReactElement } from 'react';

import { useMessages } from '@/context/locale';
import { commonMessages } from '@/i18n/messages/common';

import { EmptyState } from './EmptyState';

export function NoResults(): ReactElement {
  const messages = useMessages(commonMessages);
  return <EmptyState icon="search-outline" title={messages.noResults} hint={messages.noResultsHint} />;
}
