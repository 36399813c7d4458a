import { previewTest } from '@/test/browser/previewApp';

// Longer than a sheet's animation.
const SETTLE_MS = 450;

/** Adds `capture(name)`, which writes screenshots/<name>.png, and a phone's safe areas. */
export const captureTest = previewTest.extend<{ capture: (name: string) => Promise<void> }>({
  async capture({ page }, provideFixture) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 16 } });
    await provideFixture(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}.png` });
    });
  },
});
