import { expect, test } from '@playwright/test';

import { printWithChromium } from '@/dev/server/chromium';
import type { ItemContent } from '@/domain/documents/document';
import { STYLE_NAMES } from '@/domain/settings';
import { renderDocumentHtml } from '@/templates/documentHtml';
import { readPdf } from '@/test/browser/readPdf';
import { PNG_BASE64 } from '@/test/support/constants';
import { buildItem } from '@/test/support/documentBuilders';
import { buildPrintableQuote } from '@/test/support/printableBuilder';

const listNumbered = (length: number, prefix: string) =>
  Array.from({ length }, (_, index) => `${prefix} ${index + 1}.`);

for (const name of STYLE_NAMES) {
  test.describe(`the ${name} style`, () => {
    async function printItems(items: Partial<ItemContent>[]) {
      const printable = buildPrintableQuote({ items: items.map(buildItem) }, 'signature');
      printable.presentation.style = { ...printable.presentation.style, name };
      return readPdf(
        await printWithChromium(
          renderDocumentHtml(printable, new Map([['signature', `data:image/png;base64,${PNG_BASE64}`]])),
        ),
      );
    }

    test('paginates 60 items, one of 120 lines, without losing or repeating text', async () => {
      const lines = listNumbered(120, 'Line');
      const descriptions = listNumbered(59, 'Item');
      const { text, pageTexts } = await printItems(
        [lines.join('\n'), ...descriptions].map((description) => ({ description })),
      );

      expect([...lines, ...descriptions].filter((expected) => !text.includes(expected))).toEqual([]);
      expect(text.match(/Total \$30,000\.00/g)).toHaveLength(1);
      expect(pageTexts.at(-1)).toMatch(/Brightline Electric\s+Corner Bakery\s+Client approval/);
    });

    test('prints a description of three lines on three lines', async () => {
      expect((await printItems([{ description: 'First\nSecond\nThird' }])).text).toContain(
        'First\nSecond\nThird',
      );
    });

    test('wraps 300 characters without a space, and keeps the amounts on the page', async () => {
      const { text } = await printItems([
        { description: 'W'.repeat(300), quantityThousandths: 2_000, unitPriceCents: 123_456 },
      ]);
      expect(text.match(/W/g)).toHaveLength(300);
      expect(text).not.toContain('W'.repeat(60));
      expect(text).toContain('$1,234.56 $2,469.12');
    });
  });
}
