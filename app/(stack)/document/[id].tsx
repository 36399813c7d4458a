import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DocumentDetailScreen } from '@/components/detail/DocumentDetailScreen';

export default function DocumentDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentDetailScreen documentId={id} />;
}
