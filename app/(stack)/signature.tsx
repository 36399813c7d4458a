import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { SignatureScreen } from '@/components/signature/SignatureScreen';
import { SIGNATURE_TARGETS } from '@/domain/signatureTarget';

const paramsSchema = z.object({
  target: z.enum(SIGNATURE_TARGETS).catch('document'),
  documentId: z.string().catch(''),
});

export default function SignatureRoute(): ReactElement {
  return <SignatureScreen {...paramsSchema.parse(useLocalSearchParams())} />;
}
