import { expect } from '@playwright/test';

import { createPngFile } from '@/test/browser/images';
import { previewTest } from '@/test/browser/previewApp';
import { readPdf } from '@/test/browser/readPdf';

previewTest(
  'a new user writes, signs and shares a quote, and finds it after a restart',
  async ({ app, page }) => {
    await page.goto('/');
    await app.pressAndUpload('Add logo', [createPngFile(1_200, 400)]);
    await app.getControl('Change logo').waitFor();
    await app.fillFields({ 'Business name': 'Brightline Electric' });
    await app.pressButtons('Continue', 'New quote');
    await app.fillFields({ Client: 'Corner Bakery' });
    await app.addItem('Cable <2.5mm> & <b>box</b></table>', '150', '2');
    await app.pressButtons('Signature');
    await app.drawSignature();
    await app.pressButtons('Accept');
    const { fileName, bytes } = await app.pressAndDownload('Save and share');

    const pdf = await readPdf(bytes);
    expect(fileName).toBe('quote-QUO-0001.pdf');
    expect(pdf.sizeMillimeters).toEqual([210, 297]);
    expect(pdf.pageTexts).toEqual([
      expect.stringMatching(/Brightline Electric.*QUO-0001.*Corner Bakery.*Total \$300\.00/s),
    ]);
    expect(pdf.text).toContain('Cable <2.5mm> & <b>box</b></table>');
    expect(pdf.imageSizes).toEqual([
      [600, 200],
      [660, expect.any(Number)],
    ]);

    await app.pressButtons('Mark as sent', 'Back');
    await page.reload();
    await expect(app.getControl(/Corner Bakery, Quote QUO-0001.*\$300\.00, Sent/)).toBeVisible();
  },
);

previewTest('an item is dragged into order with the pointer', async ({ app, page }) => {
  await page.goto('/?fixture=sample');
  await app.pressButtons(/QUO-0016/, 'Edit');
  const { x, y, height } = (await page.getByLabel('Reorder Install ceiling fan').boundingBox())!;
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20 + height, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByLabel(/^Reorder/).first()).toHaveAccessibleName('Reorder Replace circuit breaker');
});

previewTest('a PDF with 12 detailed photos stays under 4 MB', async ({ app, page }) => {
  await page.goto('/?fixture=sample');
  await app.pressButtons(/QUO-0016/, 'Edit');
  await app.pressAndUpload(
    'Photos',
    Array.from({ length: 12 }, (_, index) => createPngFile(1_360, 1_020, 20 + index * 20, index + 1)),
  );
  await app.fillFields({ 'Caption of photo 12': 'Old panel' });
  const { bytes } = await app.pressAndDownload('Save and share');

  const { imageSizes, text } = await readPdf(bytes);
  expect(bytes.length).toBeLessThan(4_000_000);
  expect(imageSizes.filter(([width = 0]) => width >= 720 && width <= 1_280)).toHaveLength(12);
  expect(text).toContain('Old panel');
});
