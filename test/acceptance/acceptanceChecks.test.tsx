import { screen } from 'expo-router/testing-library';

import { getClient } from '@/operations/clients';
import { getDocument } from '@/operations/documents/readDocument';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import {
  advanceTimers,
  drawStroke,
  enterItem,
  getControl,
  getPreviewHtml,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '@/test/support/appDriver';
import { PNG_BASE64 } from '@/test/support/constants';
import { addDraft, addImage, addSentDocument, buildItem } from '@/test/support/documentBuilders';
import { listAllDocuments } from '@/test/support/documentReaders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});
afterEach(() => expect(phone.output.errors).toEqual([]));

it('1. Empty document list', async () => {
  await launchApp(await createTestPhone({ businessName: '' }));
  await typeText('Business name', 'Brightline Electric');
  await pressButtons('Continue');

  expect(screen.getByText('No documents yet')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^New (quote|invoice|receipt)/ })).toHaveLength(3);
});

it('2. Live totals', async () => {
  await launchApp(phone);
  await pressButtons('New quote');
  await enterItem('Install ceiling fan', '150.00', '2');
  await enterItem('Replace circuit breaker', '80.50');
  await pressButtons('Add discount');
  await typeText('Discount (%)', '10');

  expect(screen.getByLabelText('Subtotal, $380.50')).toBeVisible();
  expect(screen.getByLabelText('Discount, $38.05')).toBeVisible();
  expect(screen.getByLabelText('Total, $342.45')).toBeVisible();
});

it('3. Leaving draft blocked', async () => {
  await launchApp(phone);
  await pressButtons('New quote');
  await enterItem('Install ceiling fan', '150');
  await pressButtons('Save and share');

  expect(screen.getByRole('alert', { name: 'Choose a client or type a name' })).toBeVisible();
  expect(services.repository.getNumberingSetting('quote').nextSeq).toBe(1);
});

it('4. Numbering', async () => {
  await launchApp(phone, '/settings/numbering');
  await typeText('Quote, Prefix', 'ORC-');
  await typeText('Quote, Next number', '7');
  await pressButtons('Save', 'New quote');
  await enterItem('Install ceiling fan', '150');
  await pressButtons('Save options', 'Save draft');

  expect(getControl(/Quote ORC-0007/)).toBeVisible();
  expect(services.repository.getNumberingSetting('quote').nextSeq).toBe(8);
});

it('5. Signature', async () => {
  await launchApp(phone, `/document/${addDraft(services, { type: 'receipt' })}`);
  await pressButtons('Sign');
  expect(getControl('Accept')).toBeDisabled();

  await drawStroke();
  await pressButtons('Accept');
  expect(getPreviewHtml()).toMatch(
    /class="signature-image" src="data:image\/png[^>]*>\s*<\/div>\s*<strong>Brightline Electric/,
  );
});

it('6. Sharing', async () => {
  const quoteId = addDraft(services);
  await launchApp(phone, `/document/${quoteId}`);
  await pressButtons('Share');
  expect(phone.output.sharedFiles).toEqual([
    { path: `pdf/${quoteId}/quote-QUO-0001.pdf`, mimeType: 'application/pdf' },
  ]);
  expect(screen.getByText('Mark as sent?')).toBeVisible();

  await pressButtons('Mark as sent');
  expect(getControl('Status, Sent')).toBeVisible();
});

it('7. Duplicate', async () => {
  const quoteId = addSentDocument(services, { newSignaturePath: addImage(services) });
  phone.setDate('2027-01-20');
  await launchApp(phone, `/document/${quoteId}`);
  await pressButtons('Duplicate');

  expect(screen.getByRole('heading', { name: 'Quote QUO-0002' })).toBeVisible();
  expect(listAllDocuments(services)[1]).toMatchObject({
    status: 'draft',
    items: [buildItem()],
    issueDate: '2027-01-20',
    signaturePath: null,
  });
});

it('8. Convert and mark paid', async () => {
  await launchApp(phone, `/document/${addSentDocument(services)}`);
  await pressButtons('Convert to invoice', 'Mark paid', 'Issue receipt', 'Back');

  expect(getControl(/INV-0001.*Paid$/)).toBeVisible();
  expect(getControl(/REC-0001.*\$500\.00, Issued$/)).toBeVisible();
  expect(getControl(/QUO-0001.*Accepted$/)).toBeVisible();
  await pressControl('Summary', 'tab');
  expect(getControl('Received in January, $500.00')).toBeVisible();
});

it('9. Snapshots', async () => {
  updateProfile(services, { phone: '555-0100' });
  addSentDocument(services, { type: 'receipt' });
  await launchApp(phone, '/settings/profile');
  await typeText('Phone', '555-0199');
  await pressButtons('Save', /REC-0001/);
  expect(getPreviewHtml()).toContain('555-0100');

  await pressButtons('Reissue', 'Reissue');
  expect(getPreviewHtml()).toContain('555-0199');
});

it('10. Client delete blocked', async () => {
  addDraft(services);
  const { clientId } = getDocument(services, addDraft(services));
  await launchApp(phone, `/client/${clientId}`);
  await pressButtons('More actions', 'Delete');
  expect(screen.getByText(/Corner Bakery has 2 documents/)).toBeVisible();

  await pressButtons('Archive');
  expect(getClient(services, clientId!).archived).toBe(true);
});

it('11. Offline use', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await launchApp(phone);
  await pressButtons('New receipt');
  await typeText('Client', 'Maple Dental');
  await typeText('Amount received', '500');
  await pressButtons('Signature');
  await drawStroke();
  await pressButtons('Accept', 'Save options', 'Save and preview');
  await advanceTimers();

  expect(services.files.readText(listAllDocuments(services)[0]!.pdfPath!)).toContain(PNG_BASE64);
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

it('12. Logo permission denied', async () => {
  const freshPhone = await createTestPhone({ businessName: '' });
  freshPhone.imagePickResult = { status: 'denied' };
  await launchApp(freshPhone);
  await pressButtons('Add logo');
  expect(screen.getByText(/allow photo access/)).toBeVisible();

  await pressButtons('Open settings', 'Skip');
  expect(freshPhone.output.urls).toEqual(['app-settings:']);
  expect(screen.getByText('No documents yet')).toBeVisible();
});
