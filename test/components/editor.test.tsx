import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setClientArchived } from '@/operations/clients';
import { getDocument } from '@/operations/documents/readDocument';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import {
  advanceTimers,
  enterItem,
  getControl,
  getPreviewHtml,
  launchApp,
  performPan,
  pressButtons,
  pressControl,
  typeText,
} from '@/test/support/appDriver';
import { BRAZIL_LOCALE } from '@/test/support/constants';
import {
  addDraft,
  addImage,
  addSentDocument,
  buildItem,
  VAT,
  type DocumentOverrides,
} from '@/test/support/documentBuilders';
import { extractText, getDetail, listAllDocuments } from '@/test/support/documentReaders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});
afterEach(() => expect(phone.output.errors).toEqual([]));

const NEW_QUOTE_URL = '/editor?type=quote';
const listItemOrder = () =>
  screen.getAllByLabelText(/^Reorder/).map((handle) => handle.props['aria-label'].replace('Reorder ', ''));
const openStoredQuote = (overrides: DocumentOverrides) =>
  launchApp(phone, `/editor?documentId=${addDraft(services, overrides)}`);

describe('items', () => {
  beforeEach(() =>
    openStoredQuote({
      items: ['Cable', 'Outlet', 'Switch'].map((description) => buildItem({ description })),
    }),
  );

  it('are reordered by dragging', async () => {
    await performPan('Reorder Cable', [{ translationY: 0 }, { translationY: 40 }, { translationY: 130 }]);
    expect(listItemOrder()).toEqual(['Outlet', 'Switch', 'Cable']);
  });

  it('are reordered without dragging', async () => {
    await pressButtons('Switch', 'Move up', 'Done');
    expect(listItemOrder()).toEqual(['Cable', 'Switch', 'Outlet']);
  });

  it('are not re-rendered by a keystroke elsewhere', async () => {
    await pressButtons('Add discount');
    const propsBefore = screen.getByLabelText('Reorder Outlet').props;
    await typeText('Discount (%)', '5');
    await pressButtons('Cable');
    await typeText('Unit price', '9');
    await pressButtons('Done');
    expect(screen.getByLabelText('Reorder Outlet').props === propsBefore).toBe(true);
  });

  it('are removed', async () => {
    await pressButtons('Outlet', 'Remove item');
    expect(listItemOrder()).toEqual(['Cable', 'Switch']);
  });

  it('are filled from a suggestion', async () => {
    await pressButtons('Add item', 'Outlet', 'Done');
    expect(screen.getByLabelText('Total, $2,000.00')).toBeVisible();
  });

  it('keep typed text when the discard question is declined', async () => {
    await pressButtons('Add item');
    await typeText('Description', 'Dimmer');
    await pressButtons('Close', 'Keep editing');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dimmer');
  });

  it('name an ambiguous quantity', async () => {
    await enterItem('Wire', '1', '1,125');
    expect(screen.getByRole('alert', { name: /Thousands or decimals/ })).toBeVisible();
  });

  it('have no tax field until a rate exists', async () => {
    await pressButtons('Add item');
    expect(screen.queryByLabelText(/^Tax/)).toBeNull();
  });
});

it.each([
  ['85,00', 8_500],
  ['1.234,56', 123_456],
])('stores the pt-BR price %s as %i on each of two saves', async (priceText, expectedCents) => {
  const brazilianPhone = await createTestPhone({ locale: BRAZIL_LOCALE });
  const readTotal = () => listAllDocuments(brazilianPhone.services)[0]?.totalCents;
  await launchApp(brazilianPhone, NEW_QUOTE_URL);
  await pressButtons('Adicionar item');
  await typeText('Descrição', 'Cabo');
  await typeText('Preço unit.', priceText);
  await pressButtons('Pronto', 'Opções para salvar', 'Salvar e visualizar');
  expect(readTotal()).toBe(expectedCents);

  await pressButtons('Editar', 'Cabo', 'Pronto', 'Opções para salvar', 'Salvar rascunho');
  expect(readTotal()).toBe(expectedCents);
});

it('shows 1.15 × 16.50 as 18.98 in the editor, the PDF, the list and Summary', async () => {
  await launchApp(phone, NEW_QUOTE_URL);
  await typeText('Client', 'Corner Bakery');
  await enterItem('Cable', '16.50', '1.15');
  expect(screen.getByLabelText('Total, $18.98')).toBeVisible();
  await pressButtons('Save and share', 'Mark as sent');
  expect(extractText(getPreviewHtml())).toContain('Total $18.98');
  await pressButtons('Back');
  expect(getControl(/QUO-0001.*\$18\.98/)).toBeVisible();
  await pressControl('Summary', 'tab');
  expect(getControl('Quoted, $18.98')).toBeVisible();
});

it('shows an error and a total of 0 for a discount above the subtotal', async () => {
  await openStoredQuote({ discountType: 'amount', discountValue: 100 });
  await pressButtons('Discount');
  await typeText('Discount (USD)', '600');
  expect(screen.getByRole('alert', { name: 'The discount is larger than the subtotal' })).toBeVisible();
  expect(screen.getByLabelText('Total, $0.00')).toBeVisible();
});

it('names the length limit as soon as a name exceeds it', async () => {
  await launchApp(phone, NEW_QUOTE_URL);
  fireEvent.changeText(screen.getByLabelText('Client'), 'x'.repeat(201));
  expect(screen.getByRole('alert', { name: 'Use at most 200 characters' })).toBeVisible();
});

it('says that an edit cleared the signature', async () => {
  await openStoredQuote({ notes: 'Old', newSignaturePath: addImage(services) });
  await typeText('Notes', 'New');
  expect(screen.getByRole('alert', { name: /signature was cleared/ })).toBeVisible();
});

it('stores a photo with its caption', async () => {
  await openStoredQuote({});
  await pressButtons('Photos');
  await typeText('Caption of photo 1', 'Old panel');
  await pressButtons('Save options', 'Save and preview');
  expect(getPreviewHtml()).toMatch(/<img class="photo".*Old panel/s);
});

it('names the limit at the thirteenth photo', async () => {
  phone.imagePickResult = { status: 'picked', value: Array(13).fill({ uri: 'photo.jpg', sizeBytes: 1 }) };
  await openStoredQuote({});
  await pressButtons('Photos');
  expect(screen.getByRole('alert', { name: 'A document holds at most 12 photos' })).toBeVisible();
});

it('fills the client from a contact', async () => {
  phone.contactPickResult = {
    status: 'picked',
    value: { name: 'Lakeside Cafe', phone: '555-0190', email: '', address: {} },
  };
  await launchApp(phone, NEW_QUOTE_URL);
  await pressButtons('From contacts');
  expect(getControl('Lakeside Cafe, 555-0190')).toBeVisible();
});

it('explains a denied contact permission', async () => {
  phone.contactPickResult = { status: 'denied' };
  await launchApp(phone, NEW_QUOTE_URL);
  await pressButtons('From contacts');
  expect(getControl('Open settings')).toBeVisible();
});

it('prints the tax ID that was added to a typed client', async () => {
  await openStoredQuote({ client: null });
  await typeText('Client', 'Hilltop Gym');
  await pressButtons('Phone, tax ID, address');
  await typeText('Tax ID', '12-3456789');
  await pressButtons('Save', 'Save options', 'Save and preview');
  expect(getPreviewHtml()).toContain('Tax ID 12-3456789');
});

it('drops invisible characters from pasted text', async () => {
  await launchApp(phone, NEW_QUOTE_URL);
  await enterItem('Cable', '\u202A12.50\u202C');
  expect(screen.getByLabelText('Total, $12.50')).toBeVisible();
});

it('switches a document to prices that include tax', async () => {
  await openStoredQuote({ items: [buildItem({ taxRate: VAT })] });
  await pressControl('My prices include tax', 'checkbox');
  expect(screen.getByLabelText('Total, $500.00')).toBeVisible();
});

it('mounts the last of 200 items when it is scrolled into view', async () => {
  await openStoredQuote({
    items: Array.from({ length: 200 }, (_, index) => buildItem({ description: `Item ${index + 1}` })),
  });
  expect(listItemOrder()).not.toContain('Item 200');
  fireEvent.scroll(getControl('Add item'), { nativeEvent: { contentOffset: { y: 12_000 } } });
  expect(listItemOrder()).toContain('Item 200');
});

it('offers no archived client', async () => {
  setClientArchived(services, getDocument(services, addDraft(services)).clientId!, true);
  await launchApp(phone, NEW_QUOTE_URL);
  await pressButtons('Choose a client');
  expect(screen.queryByText('Corner Bakery')).toBeNull();
});

it('records a new receipt on the open invoice of its client', async () => {
  const invoiceId = addSentDocument(services, { type: 'invoice' });
  await launchApp(phone, '/editor?type=receipt');
  await typeText('Amount received', '200');
  await pressButtons('Corner Bakery', 'Record on INV-0001', 'Issue receipt');
  expect(getDetail(services, invoiceId).payment.balanceCents).toBe(30_000);
  expect(screen.getByRole('heading', { name: 'Receipt REC-0001' })).toBeVisible();
});

it('asks for the business name after a skipped onboarding, and then shares', async () => {
  updateProfile(services, { name: '' });
  phone.flags.set('onboardingDone', 'true');
  await openStoredQuote({});
  await pressButtons('Save and share');
  await typeText('Business name', 'Late Name');
  await pressButtons('Continue');
  expect(services.files.readText(phone.output.sharedFiles[0]!.path)).toContain('Late Name');
});

it('opens from a home-screen shortcut', async () => {
  await launchApp(phone);
  act(() => phone.shortcutListeners.forEach((listener) => listener('invoice')));
  await advanceTimers();
  expect(screen.getByRole('heading', { name: 'New invoice' })).toBeVisible();
});
