import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientDetailScreen } from '@/components/clients/ClientDetailScreen';

export default function ClientDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientDetailScreen clientId={id} />;
}
