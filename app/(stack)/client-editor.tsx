import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientEditorScreen } from '@/components/clients/ClientEditorScreen';

export default function ClientEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ClientEditorScreen clientId={id} />;
}
