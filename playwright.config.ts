import { defineConfig } from '@playwright/test';

import { CHROMIUM_MISSING_MESSAGE, findChromium } from '@/dev/server/chromium';
import { EXPORTED_PREVIEW_URL } from '@/dev/server/exportedPreview';

const executablePath = findChromium();
if (!executablePath) throw new Error(CHROMIUM_MISSING_MESSAGE);

// PREVIEW_URL points the run at a preview that is already served, such as that of `npm run dev`.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  globalSetup: PREVIEW_URL ? undefined : './test/browser/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? EXPORTED_PREVIEW_URL,
    launchOptions: { executablePath, args: ['--font-render-hinting=none'] },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
