import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaymentCodeScreen } from '@/components/payments/PaymentCodeScreen';

export default function PaymentCodeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentCodeScreen documentId={id} />;
}
