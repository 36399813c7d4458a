import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createEmptyParty } from '@/domain/parties/party';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { saveClient } from '@/operations/clients';
import { getDocument } from '@/operations/documents/readDocument';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { updateSettings } from '@/operations/settings';
import {
  advanceTimers,
  drawStroke,
  getControl,
  getPreviewHtml,
  getTopLayer,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '@/test/support/appDriver';
import { PNG_BASE64 } from '@/test/support/constants';
import { addDraft, addImage, addPayment, addSentDocument } from '@/test/support/documentBuilders';
import { listAllDocuments } from '@/test/support/documentReaders';
import { fakePresenter } from '@/test/support/FakeModal';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});
afterEach(() => expect(phone.output.errors).toEqual([]));

const openDetail = (documentId: string) => launchApp(phone, `/document/${documentId}`);

describe('a double tap', () => {
  it.each([
    ['Duplicate', []],
    ['Convert to invoice', []],
    ['Reissue', ['Reissue']],
    ['Issue receipt', ['Convert to receipt']],
    [
      'Save and share',
      ['Back', 'New', 'New invoice', 'Corner Bakery', 'Add item', 'Install ceiling fan', 'Done'],
    ],
  ])('on %s makes one document', async (buttonName, precedingButtons) => {
    await openDetail(addSentDocument(services));
    await pressButtons(...precedingButtons);
    await act(async () => fireEvent.press(getControl(buttonName)));
    await act(() => jest.advanceTimersByTimeAsync(100));
    for (const button of getTopLayer().queryAllByRole('button', { name: buttonName })) {
      await act(async () => fireEvent.press(button));
    }
    await advanceTimers();
    expect(listAllDocuments(services)).toHaveLength(2);
  });
});

it('shows the preview while the PDF is still being printed', async () => {
  let finishPrinting = () => {};
  const printPdf = jest
    .spyOn(services.printer, 'printPdf')
    .mockReturnValue(new Promise((resolve) => (finishPrinting = resolve)));
  await openDetail(addDraft(services));
  expect(printPdf).toHaveBeenCalled();
  expect(getPreviewHtml()).toContain('QUO-0001');
  finishPrinting();
});

it('does not let a double tap on Mark as sent convert the quote', async () => {
  await openDetail(addDraft(services));
  await pressButtons('Share');
  await act(async () => fireEvent.press(getControl('Mark as sent')));
  for (const delayMs of [250, 50, 50]) await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await pressButtons('Convert to invoice');
  expect(listAllDocuments(services)).toHaveLength(1);
});

it('asks "Mark as sent?" after a share sheet that outlasts its promise', async () => {
  await openDetail(addDraft(services));
  fakePresenter.isBusy = true;
  await pressButtons('Share');
  fakePresenter.isBusy = false;
  await advanceTimers();
  expect(getControl('Mark as sent')).toBeVisible();
});

it('offers another payment in place of the duplicate of a partial one', async () => {
  const invoiceId = addSentDocument(services, { type: 'invoice' });
  await openDetail(addPayment(services, invoiceId, 20_000));
  await pressButtons('Duplicate', 'Record another payment on INV-0001', 'Issue receipt');
  expect(getDocument(services, invoiceId).status).toBe('paid');
});

describe('an invoice', () => {
  it('shows paid and remaining after a payment by percentage', async () => {
    await openDetail(addSentDocument(services, { type: 'invoice' }));
    await pressButtons('Mark paid');
    await pressControl('Percent', 'radio');
    await typeText('Percent of the total', '40');
    await pressButtons('Issue receipt', /INV-0001.*Partly paid/);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
    expect(screen.getByText('$300.00')).toBeVisible();
  });

  it('reopens when its last payment is undone', async () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    addPayment(services, invoiceId);
    await openDetail(invoiceId);
    await pressButtons('Status', 'Undo the last payment', 'Delete');
    expect(getControl('Status, Sent')).toBeVisible();
  });

  it('rejects a payment above the balance beside the field', async () => {
    await openDetail(addSentDocument(services, { type: 'invoice' }));
    await pressButtons('Status', 'Paid');
    await typeText('Amount received', '500.01');
    await pressButtons('Issue receipt');
    expect(screen.getByRole('alert', { name: 'This is more than the remaining balance' })).toBeVisible();
  });

  it.each([
    ['2027-01-22', 'Due in 1 day'],
    ['2027-01-23', 'Due today'],
    ['2027-01-25', '2 days overdue'],
  ])('on %s says "%s"', async (date, expectedText) => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    phone.setDate(date);
    await openDetail(invoiceId);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('sends an edited reminder to the current phone number of its client', async () => {
    const invoiceId = addSentDocument(services, { type: 'invoice' });
    saveClient(services, getDocument(services, invoiceId).clientId!, {
      ...createEmptyParty('US'),
      name: 'Corner Bakery',
      phone: '(555) 010-0177',
      notes: '',
    });
    await openDetail(invoiceId);
    await pressButtons('Send a reminder');
    await typeText('Message', 'Hi & thanks');
    await pressButtons('WhatsApp');
    expect(phone.output.urls).toEqual(['https://wa.me/15550100177?text=Hi%20%26%20thanks']);
  });

  it('sends a reminder through the share sheet', async () => {
    await openDetail(addSentDocument(services, { type: 'invoice' }));
    await pressButtons('Send a reminder', 'Other app');
    expect(phone.output.sharedTexts).toEqual([expect.stringContaining('INV-0001 has a balance of $500.00')]);
  });

  it('copies the Pix code of its balance', async () => {
    updateSettings(services, {
      paymentInstructions: {
        ...DEFAULT_SETTINGS.paymentInstructions,
        pixKey: '39053344705',
        pixCity: 'Campinas',
      },
    });
    await openDetail(addSentDocument(services, { type: 'invoice', currency: 'BRL' }));
    await pressButtons('Show QR code', 'Copy Pix code');
    expect(phone.output.clipboard).toMatch(/39053344705.*5406500\.00/);
  });
});

describe('a receipt', () => {
  beforeEach(() => openDetail(addPayment(services, addSentDocument(services, { type: 'invoice' }))));

  it('warns before an edit', async () => {
    await pressButtons('Edit');
    expect(screen.getByText('Edit this document?')).toBeVisible();
  });

  it('names the effect of a delete on its invoice', async () => {
    await pressButtons('More actions', 'Delete');
    expect(screen.getByText(/The balance of INV-0001 rises by \$500\.00/)).toBeVisible();
  });

  it('returns to an updated list after a delete', async () => {
    await pressButtons('More actions', 'Delete', 'Delete');
    expect(getControl('To receive, $500.00')).toBeVisible();
  });
});

describe('the signature pad', () => {
  it.each([
    ['Undo', false],
    ['Clear', true],
  ])('after two strokes and %s has Accept disabled: %s', async (buttonName, disabled) => {
    await openDetail(addDraft(services));
    await pressButtons('Sign');
    await drawStroke();
    await drawStroke();
    await pressButtons(buttonName);
    expect(screen.getByRole('button', { name: 'Accept', disabled })).toBeVisible();
  });

  it('applies the saved signature', async () => {
    updateProfile(services, { signaturePath: addImage(services) });
    await openDetail(addDraft(services));
    await pressButtons('Sign', 'Use my saved signature');
    expect(getPreviewHtml()).toContain(PNG_BASE64);
  });

  it('accepts a quote when the client signs', async () => {
    await openDetail(addDraft(services));
    await pressButtons('Client approval');
    await drawStroke();
    await pressButtons('Accept');
    expect(getControl('Status, Accepted')).toBeVisible();
  });
});
