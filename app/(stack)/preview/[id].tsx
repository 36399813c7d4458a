import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PreviewScreen } from '@/components/detail/PreviewScreen';

export default function PreviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviewScreen documentId={id} />;
}
