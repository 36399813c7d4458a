import { existsSync } from 'node:fs';
import path from 'node:path';

import { addPageMarginRule } from '@/domain/pageGeometry';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const CHROMIUM_MISSING_MESSAGE =
  'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.';

export function findChromium(): string | undefined {
  const configuredPath = process.env.CHROMIUM_PATH;
  const pathCandidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  return (configuredPath ? [configuredPath] : pathCandidates).find((candidate) => existsSync(candidate));
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(CHROMIUM_MISSING_MESSAGE);
  return chromium.launch({ executablePath });
}

/** Prints as Android does: with Chromium, without scripts and without the network. */
export async function printWithChromium(html: string): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(addPageMarginRule(html));
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
