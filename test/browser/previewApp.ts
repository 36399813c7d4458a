import { readFile, writeFile } from 'node:fs/promises';

import { expect, test as baseTest, type Page } from '@playwright/test';

import { buildLabelPattern } from '@/test/support/labelPattern';

type UploadedFile = { name: string; buffer: Buffer };

/** Drives the preview as a user does: by role and label. */
export class PreviewApp {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** A sheet comes last in the page, so its controls win over those that it covers. */
  getControl(name: string | RegExp, role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button') {
    return this.page
      .getByRole(role, { name: buildLabelPattern(name) })
      .filter({ visible: true })
      .last();
  }

  getField(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true })
      .last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async openTab(name: string) {
    await this.getControl(name, 'tab').click();
  }

  async chooseOption(name: string) {
    await this.getControl(name, 'radio').click();
  }

  async fillFields(textsByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.getField(label).click();
      await this.getField(label).fill(text);
    }
  }

  async addItem(description: string, unitPrice: string, quantity = '1') {
    await this.pressButtons('Add item');
    await this.fillFields({ Description: description, Quantity: quantity, 'Unit price': unitPrice });
    await this.pressButtons('Done');
  }

  async drawSignature(padLabel = 'Signature pad') {
    const pad = this.page.getByLabel(padLabel);
    await pad.hover();
    const { x, y, width, height } = (await pad.boundingBox())!;
    const { mouse } = this.page;
    for (let step = 0; step <= 60; step += 1) {
      const amplitude = height * (0.22 - step / 400);
      await mouse.move(
        x + width * (0.18 + step / 100) + 14 * Math.sin(step / 2),
        y + height * 0.66 - amplitude * (1 - Math.cos(step / 2)),
      );
      if (step === 0) await mouse.down();
    }
    await mouse.up();
  }

  async pressAndUpload(buttonName: string, files: UploadedFile[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonName),
    ]);
    // Playwright passes paths much faster than buffers.
    const getPath = ({ name }: UploadedFile) => baseTest.info().outputPath(name);
    for (const file of files) await writeFile(getPath(file), file.buffer);
    await chooser.setFiles(files.map(getPath));
  }

  /** The preview shares a file as a download. */
  async pressAndDownload(buttonName: string) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      this.pressButtons(buttonName),
    ]);
    return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}

/** Provides `app`, and fails the test when the page logs an error. */
export const previewTest = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, provideFixture) {
    const loggedErrors: string[] = [];
    page.on('pageerror', (error) => loggedErrors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && loggedErrors.push(message.text()));
    await provideFixture(new PreviewApp(page));
    expect(loggedErrors.filter((text) => !text.includes('injectFault'))).toEqual([]);
  },
});
