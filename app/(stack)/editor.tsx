import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { DOCUMENT_TYPES } from '@/domain/documents/document';

const paramsSchema = z.object({
  documentId: z.string().optional(),
  type: z.enum(DOCUMENT_TYPES).catch('quote'),
  clientId: z.string().optional(),
  origin: z.string().optional(),
});

export default function EditorRoute(): ReactElement {
  const { documentId, type, clientId, origin } = paramsSchema.parse(useLocalSearchParams());
  return (
    <EditorScreen
      target={documentId ? { documentId } : { type, clientId }}
      isFromDetail={origin === 'detail'}
    />
  );
}
