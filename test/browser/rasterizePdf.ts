import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

// The package exports this file only as an ES module, so `require.resolve` cannot find it.
const PDF_JS_PATH = 'node_modules/unpdf/dist/pdfjs.mjs';

/** Draws each page of the PDF with PDF.js in the browser, and returns them as PNG files. */
export async function rasterizePdf(page: Page, pdfBytes: Buffer) {
  const dataUrls = await page.evaluate(
    async ({ pdfJsSource, base64 }) => {
      const { getDocument } = await import(
        URL.createObjectURL(new Blob([pdfJsSource], { type: 'text/javascript' }))
      );
      const pdf = await getDocument({ data: atob(base64) }).promise;
      const urls: string[] = [];
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
        const pdfPage = await pdf.getPage(pageNumber);
        const viewport = pdfPage.getViewport({ scale: 2.5 });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await pdfPage.render({ canvas, viewport }).promise;
        urls.push(canvas.toDataURL());
      }
      return urls;
    },
    {
      pdfJsSource: readFileSync(PDF_JS_PATH, 'utf8'),
      base64: pdfBytes.toString('base64'),
    },
  );
  return dataUrls.map((url) => Buffer.from(url.replace(/^.*,/, ''), 'base64'));
}

/** Reads the QR code on the first page from its pixels, as a camera would. */
export async function decodePdfQr(page: Page, pdfBytes: Buffer) {
  const [firstPage] = await rasterizePdf(page, pdfBytes);
  const { decodeQR } = await import('qr/decode.js');
  return decodeQR(PNG.sync.read(firstPage!));
}
