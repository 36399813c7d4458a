import { commonMessages } from '@/i18n/messages/common';
import { editorMessages } from '@/i18n/messages/editor';
import { signatureMessages } from '@/i18n/messages/signature';
import { summaryMessages } from '@/i18n/messages/summary';

import { captureTest } from './captureTest';

const VARIANTS = [
  { name: 'light', language: 'en', options: {} },
  { name: 'dark', language: 'en', options: { colorScheme: 'dark' } },
  { name: 'pt-BR', language: 'pt-BR', options: { locale: 'pt-BR' } },
  { name: 'es', language: 'es', options: { locale: 'es-ES' } },
  { name: '320', language: 'pt-BR', options: { locale: 'pt-BR', viewport: { width: 320, height: 640 } } },
  { name: '768', language: 'en', options: { viewport: { width: 768, height: 1024 } } },
] as const;

for (const { name, language, options } of VARIANTS) {
  captureTest.describe(name, () => {
    captureTest.use(options);
    const common = commonMessages[language];
    const editor = editorMessages[language];

    captureTest('main screens', async ({ app, page, capture }) => {
      const captureScreen = (screenName: string) => capture(`main-${name}/${screenName}`);
      await page.goto('/');
      await app.getControl(common.continue).waitFor();
      await captureScreen('0-onboarding');

      await page.goto('/?fixture=sample');
      await app.getControl(/-0016/).waitFor();
      await captureScreen('1-documents');
      await app.pressButtons(/-0016/);
      await captureScreen('4-detail');
      await app.pressButtons(common.edit);
      await captureScreen('2-editor');
      await app.pressButtons(editor.addItem);
      await captureScreen('3-item');
      await app.pressButtons(common.done, editor.signature);
      await app.drawSignature(signatureMessages[language].padLabel);
      await captureScreen('5-signature');

      await page.goto('/summary');
      await app.chooseOption(summaryMessages[language].periods.lastMonth);
      await captureScreen('6-summary');
      await app.openTab(common.tabs.settings);
      await captureScreen('9-settings');
      await app.openTab(common.tabs.clients);
      await captureScreen('7-clients');
      await app.pressButtons(/171$/);
      await captureScreen('8-client');
    });
  });
}
