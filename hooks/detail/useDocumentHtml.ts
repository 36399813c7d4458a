import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import type { PrintableDocument } from '@/domain/documents/document';
import { loadDocumentHtml } from '@/operations/documents/documentPdf';
import { showError } from '@/store/toastStore';
import { renderDocumentHtml } from '@/templates/documentHtml';

/** Null until the images have been read. While the document reloads, the previous HTML stays. */
export function useDocumentHtml(printable: PrintableDocument): string | null {
  const services = useServices();
  const [html, setHtml] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadDocumentHtml(services, printable)
      .catch((error: unknown) => {
        services.logError(error);
        showError('imageFailed');
        return renderDocumentHtml(printable, new Map());
      })
      .then((loadedHtml) => isCurrent && setHtml(loadedHtml));
    return () => {
      isCurrent = false;
    };
  }, [services, printable]);

  return html;
}
