import { captureTest } from './captureTest';

captureTest('settings', async ({ app, page, capture }) => {
  for (const name of ['profile', 'style', 'numbering', 'notes', 'terms', 'payment', 'backup', 'price-list']) {
    await page.goto(`/settings/${name}?fixture=sample`);
    await app.getControl('Back').waitFor();
    await capture(`settings/${name}`);
  }
  await app.pressButtons('Copper cable');
  await capture('settings/price-list-entry');
  await page.goto('/settings');
  await app.pressButtons('Tax rates');
  await capture('settings/tax-empty');
  await app.pressButtons('Add tax rate');
  await app.fillFields({ 'Tax name': 'VAT', 'Rate (%)': '20' });
  await capture('settings/tax-rate');
  await app.pressButtons('Save');
  await capture('settings/tax');
  for (const name of ['Saved signature', 'Currency', 'Language', 'Appearance', 'Delete all data']) {
    await page.goto('/settings');
    await app.pressButtons(name);
    await capture(`settings/${name.toLowerCase().replaceAll(' ', '-')}`);
  }
});

captureTest('clients and summary', async ({ app, page, capture }) => {
  await page.goto('/clients?fixture=sample');
  await app.pressButtons('New client');
  await app.fillFields({ Email: 'office@example', 'Tax ID': '?' });
  await app.pressButtons('Save');
  await capture('clients/editor-errors');
  await page.goto('/clients');
  await app.pressButtons(/171$/, 'More actions', 'Delete');
  await app.getControl('Cancel').waitFor();
  await capture('clients/delete-blocked');
  await app.pressButtons('Archive');
  await capture('clients/archived');
  await app.pressButtons('Back');
  await app.chooseOption('Archived');
  await capture('clients/archive');
  await app.openTab('Summary');
  await app.chooseOption('Year');
  await app.pressButtons('Previous year');
  await capture('summary/year');
  await app.chooseOption('Custom');
  await app.pressButtons('Share report');
  await capture('summary/custom-and-report');
  await page.goto('/');
  await app.pressButtons(/QUO-0016/, 'Client approval');
  await capture('clients/approval');
});

captureTest('empty states', async ({ app, page, capture }) => {
  await page.goto('/');
  await app.pressButtons('Skip');
  for (const name of ['Settings', 'Summary', 'Clients', 'Documents']) {
    await app.openTab(name);
    await capture(`empty/${name.toLowerCase()}`);
  }
  await app.pressButtons('New receipt');
  await app.fillFields({ Client: 'Corner Bakery', 'Amount received': '80' });
  await app.pressButtons('Save and share');
  await capture('empty/business-name');
  await app.fillFields({ 'Business name': 'Brightline Electric' });
  await app.pressAndDownload('Continue');
  await capture('empty/mark-as-sent');
  await page.goto('/settings/price-list');
  await app.getControl('Add item').waitFor();
  await capture('empty/price-list');
});

captureTest('backup and restore', async ({ app, page, capture }) => {
  await page.goto('/settings/backup?fixture=sample');
  const { bytes } = await app.pressAndDownload('Create backup');
  await capture('backup/confirmation');
  const uploadBackup = (buffer: Buffer) =>
    app.pressAndUpload('Choose backup file', [{ name: 'backup.json', buffer }]);
  await page.goto('/restore');
  await app.getControl('Choose backup file').waitFor();
  await capture('backup/restore');
  await uploadBackup(Buffer.from(bytes.toString().replace('"totalCents":34245', '"totalCents":1')));
  await app.getText('Your data was not changed').waitFor();
  await capture('backup/restore-rejected');
  await page.reload();
  await uploadBackup(bytes);
  await app.getControl('Restore this backup').waitFor();
  await capture('backup/restore-review');
  await page.goto('/settings/backup?injectFault=stalledRead');
  await app.pressButtons('Create backup');
  await capture('backup/progress');
  await page.goto('/');
  await app.pressButtons(/QUO-0016/, 'Duplicate', 'Back');
  await page.clock.setFixedTime(Date.now() + 31 * 24 * 60 * 60 * 1000);
  await page.reload();
  await app.getControl('Back up now').waitFor();
  await capture('backup/reminder');
});

captureTest('failures', async ({ app, page, capture }) => {
  await page.goto('/?injectFault=permission');
  await app.pressButtons('Add logo');
  await capture('failures/photo-permission');
  await page.goto('/?injectFault=database');
  await app.getControl('Retry').waitFor();
  await capture('failures/database');
  await page.goto('/summary?fixture=sample&injectFault=render');
  await app.getControl('Reopen Inkslip').waitFor();
  await capture('failures/render');
  await page.goto('/?injectFault=pdf');
  await app.pressButtons(/QUO-0016/, 'Share');
  await capture('failures/pdf');
  await page.goto('/?injectFault=stalledRead');
  await app.pressButtons(/QUO-0016/, 'Share');
  await capture('failures/loading');
  await page.goto('/document/unknown');
  await app.getControl('Go to Documents').waitFor();
  await capture('failures/missing');
});
