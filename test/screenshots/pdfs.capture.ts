import { mkdirSync, writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { SAMPLE_BUSINESSES } from '@/dev/sample/sampleBusinesses';
import { LOGO_SVG, SIGNATURE_SVG } from '@/dev/sample/sampleImages';
import { printWithChromium } from '@/dev/server/chromium';
import { ITEM_CATEGORIES, type ItemContent } from '@/domain/documents/document';
import { DEFAULT_PREFIXES, formatDocumentNumber } from '@/domain/documents/numbering';
import { STYLE_NAMES } from '@/domain/settings';
import { commonMessages } from '@/i18n/messages/common';
import { summaryMessages } from '@/i18n/messages/summary';
import { renderDocumentHtml } from '@/templates/documentHtml';
import { createPngFile } from '@/test/browser/images';
import { previewTest } from '@/test/browser/previewApp';
import { rasterizePdf } from '@/test/browser/rasterizePdf';
import { buildItem, VAT } from '@/test/support/documentBuilders';
import { buildPrintableQuote } from '@/test/support/printableBuilder';
import { DOCUMENT_ACCENTS } from '@/theme/colors';

async function capturePdf(page: Page, name: string, pdfBytes: Buffer) {
  mkdirSync('screenshots/pdf', { recursive: true });
  writeFileSync(`screenshots/pdf/${name}.pdf`, pdfBytes);
  for (const [index, png] of (await rasterizePdf(page, pdfBytes)).entries()) {
    writeFileSync(`screenshots/pdf/${name}-${index + 1}.png`, png);
  }
}

const PHOTOS = [1, 2, 3].map((position) => ({ path: `photo-${position}`, caption: `Photo ${position}` }));
const IMAGE_SOURCES = new Map([
  ['logo', `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`],
  ['signature', `data:image/svg+xml,${encodeURIComponent(SIGNATURE_SVG)}`],
  ...PHOTOS.map(
    ({ path }, index) =>
      [
        path,
        `data:image/png;base64,${createPngFile(400, 300 + index * 120, 0, index + 1).buffer.toString('base64')}`,
      ] as const,
  ),
]);

function buildFullQuote(items: ItemContent[]) {
  const printable = buildPrintableQuote(
    {
      items: items.map((item, index) => ({ ...item, taxRate: VAT, category: ITEM_CATEGORIES[index % 3]! })),
      discountType: 'percent',
      discountValue: 10_000,
      notes: SAMPLE_BUSINESSES.en.notes,
      jobDetails: {
        address: SAMPLE_BUSINESSES.en.clients[1]!.address,
        startDate: '2027-01-11',
        endDate: '2027-01-15',
        paymentTerms: '50% on approval',
        warranty: '90 days',
      },
      photos: PHOTOS,
    },
    'signature',
  );
  printable.issuer.logoPath = 'logo';
  printable.document.clientApproval = {
    signaturePath: 'signature',
    name: 'Corner Bakery',
    date: '2027-01-09',
  };
  return printable;
}

for (const [styleIndex, name] of STYLE_NAMES.entries()) {
  test(`PDFs in the ${name} style`, async ({ page }) => {
    for (const itemCount of [1, 60]) {
      const items = Array.from({ length: itemCount }, (_, index) =>
        buildItem({ description: `Install outlet in room ${index + 1}`, unit: 'un' }),
      );
      for (const [variant, printable] of Object.entries({
        plain: buildPrintableQuote({ items }),
        full: buildFullQuote(items),
      })) {
        printable.presentation.style = { name, accentColor: DOCUMENT_ACCENTS[styleIndex]!.color };
        await capturePdf(
          page,
          `${name}-${itemCount}-${variant}`,
          await printWithChromium(renderDocumentHtml(printable, IMAGE_SOURCES)),
        );
      }
    }
  });
}

for (const [locale, language] of [
  ['en-US', 'en'],
  ['pt-BR', 'pt-BR'],
  ['es-ES', 'es'],
] as const) {
  previewTest.describe(language, () => {
    previewTest.use({ locale });
    previewTest('shared PDFs', async ({ app, page }) => {
      const { share, back, tabs } = commonMessages[language];
      await page.goto('/?fixture=sample');
      for (const [type, seq] of [
        ['quote', 16],
        ['invoice', 12],
        ['receipt', 11],
      ] as const) {
        await app.pressButtons(new RegExp(formatDocumentNumber(DEFAULT_PREFIXES[language][type], seq)));
        await capturePdf(page, `${language}-${type}`, (await app.pressAndDownload(share)).bytes);
        await app.pressButtons(back);
      }
      await app.openTab(tabs.summary);
      await app.pressButtons(summaryMessages[language].shareReport);
      await capturePdf(
        page,
        `${language}-report`,
        (await app.pressAndDownload(summaryMessages[language].reportPdf)).bytes,
      );
    });
  });
}
