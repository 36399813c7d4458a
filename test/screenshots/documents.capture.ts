import { createPngFile } from '@/test/browser/images';

import { captureTest } from './captureTest';

captureTest('document list', async ({ app, page, capture }) => {
  await page.goto('/?fixture=sample');
  await app.pressButtons('New');
  await capture('documents/type-chooser');
  await app.pressButtons('Close', 'Filter by status');
  await capture('documents/status-filter');
  await app.chooseOption('Overdue');
  await capture('documents/filtered');
  await app.pressButtons('Search');
  await app.fillFields({ 'Search by client or number': 'zzz' });
  await capture('documents/no-result');
  await app.pressButtons('Clear filters', 'To receive');
  await capture('documents/open-figure');
});

captureTest('document detail', async ({ app, page, capture }) => {
  await page.goto('/?fixture=sample');
  await app.pressButtons(/INV-0012/);
  await capture('detail/partly-paid');
  await app.pressButtons('More actions');
  await capture('detail/actions');
  await app.pressButtons('Change status');
  await app.getControl('Cancelled').waitFor();
  await capture('detail/status-menu');
  await app.pressButtons('Paid');
  await app.getControl('Issue receipt').waitFor();
  await capture('detail/payment');
  await app.pressButtons('Close', 'Send a reminder');
  await capture('detail/reminder');
  await app.pressButtons('Close');
  await app.getControl(/REC-0011/).hover();
  await capture('detail/linked-documents');
  await app.pressButtons(/REC-0011/, 'More actions', 'Delete');
  await app.getControl('Cancel').waitFor();
  await capture('detail/delete');
  await app.pressButtons('Cancel', 'Edit');
  await capture('detail/edit-warning');
  await app.pressButtons('Cancel', 'Reissue');
  await capture('detail/reissue');
  await app.pressButtons('Reissue', /REC-0011.*Replaced/);
  await capture('detail/replaced');
  await app.pressButtons('Open full-screen preview');
  await capture('detail/full-screen-preview');
});

captureTest('editor', async ({ app, page, capture }) => {
  await page.goto('/?fixture=sample');
  await app.pressButtons('New', 'New quote');
  await app.getField('Client').waitFor();
  await capture('editor/blank');
  await app.pressButtons('Save and share');
  await capture('editor/errors');
  await app.fillFields({ Client: 'Lakeside Cafe' });
  await capture('editor/new-client');
  await app.pressButtons('Phone, tax ID, address');
  await capture('editor/client-details');
  await app.pressButtons('Close');
  await app.pressButtons('Choose a client');
  await capture('editor/client-picker');
  await app.pressButtons('Maple Dental', 'Add item');
  await app.fillFields({ Description: 'Cable', Quantity: '1,125', 'Unit price': '5k' });
  await app.pressButtons('Done');
  await capture('editor/item-errors');
  await app.fillFields({ Quantity: '12', 'Unit price': '5.60' });
  await app.pressButtons('Done', 'Cable');
  await capture('editor/item-edit');
  await app.pressButtons('Done', 'Job details');
  await app.pressAndUpload('Photos', [createPngFile(800, 600), createPngFile(600, 800, 0, 2)]);
  await app.getField('Caption of photo 2').waitFor();
  await app.getControl('Remove job details').hover();
  await capture('editor/job-details-and-photos');
  await app.pressButtons('Start date');
  await capture('editor/date');
  await app.pressButtons('Done', 'Save options');
  await capture('editor/save-options');
  await page.goto('/');
  await app.getControl('Continue').waitFor();
  await capture('editor/recovery');
  await app.pressButtons('Discard');
  await capture('editor/discard');
  await app.pressButtons('Discard', 'New', 'New receipt', /^Maple Dental$/);
  await capture('editor/receipt-with-open-invoice');
});

captureTest('long text and large amounts', async ({ app, page, capture }) => {
  await page.goto('/editor?type=invoice&fixture=sample');
  await app.fillFields({
    Client: 'The Greater Springfield Association of Condominium Owners and Property Managers',
  });
  await app.addItem('W'.repeat(120), '9,999,999.99', '999');
  await capture('long/editor');
  await app.pressButtons('Save and share', 'Mark as sent');
  await capture('long/detail');
  await app.pressButtons('Back');
  await capture('long/documents');
  await app.openTab('Summary');
  await capture('long/summary');
  await app.openTab('Clients');
  await app.pressButtons(/Managers$/);
  await capture('long/client');
});

captureTest.describe('in Brazil', () => {
  captureTest.use({ locale: 'pt-BR' });
  captureTest('payment code', async ({ app, page, capture }) => {
    await page.goto('/?fixture=sample');
    await app.pressButtons(/FAT-0012/, 'Mostrar QR Code');
    await capture('detail/payment-code');
  });
});
