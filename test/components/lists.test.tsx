import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createEmptyParty } from '@/domain/parties/party';
import type { Services } from '@/operations/services';
import { getControl, launchApp, pressButtons, pressControl, typeText } from '@/test/support/appDriver';
import { addDraft, addPayment, addSentDocument } from '@/test/support/documentBuilders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});
afterEach(() => expect(phone.output.errors).toEqual([]));

const listShownNumbers = () =>
  screen.queryAllByText(/-\d{4} ·/).map((text) => /\w+-\d{4}/.exec(text.props.children)?.[0]);

describe('with a quote and two invoices', () => {
  beforeEach(async () => {
    const client = {
      ...createEmptyParty('US'),
      id: services.createId(),
      name: 'Clínica Ipê',
      phone: '(555) 010-0177',
    };
    addSentDocument(services);
    addPayment(services, addSentDocument(services, { type: 'invoice', client }), 20_000);
    addDraft(services, { type: 'invoice' });
    await launchApp(phone);
  });

  it('Documents searches by client', async () => {
    await pressButtons('Search');
    await typeText('Search by client or number', 'clinica');
    expect(listShownNumbers()).toEqual(['REC-0001', 'INV-0001']);
  });

  it('Documents filters by type and status', async () => {
    await pressControl('Invoices', 'radio');
    await pressButtons('Filter by status');
    await pressControl('Draft', 'radio');
    expect(listShownNumbers()).toEqual(['INV-0002']);
  });

  it('Documents expires the quote when the app returns to the foreground', async () => {
    phone.setDate('2027-01-24');
    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
    );
    expect(getControl(/QUO-0001.*Expired$/)).toBeVisible();
  });

  it('the Open figure of Summary lists balances', async () => {
    await pressControl('Summary', 'tab');
    await pressButtons('Open, $300.00');
    expect(listShownNumbers()).toEqual(['INV-0001']);
    expect(getControl(/INV-0001.*\$300\.00/)).toBeVisible();
  });

  it('a client shows its open and received totals', async () => {
    await pressControl('Clients', 'tab');
    await pressButtons('Clínica Ipê');
    expect(getControl('Open, $300.00')).toBeVisible();
    expect(getControl('Received, $200.00')).toBeVisible();
  });

  it('a client can be called', async () => {
    await pressControl('Clients', 'tab');
    await pressButtons('Clínica Ipê', 'Call');
    expect(phone.output.urls).toEqual(['tel:5550100177']);
  });

  it('an archived client can be restored', async () => {
    await pressControl('Clients', 'tab');
    await pressButtons('Clínica Ipê', 'More actions', 'Archive', 'Back');
    await pressControl('Archived', 'radio');
    await pressButtons('Clínica Ipê', 'Restore');
    expect(getControl('New document')).toBeVisible();
  });
});

it('deletes a client that has no documents', async () => {
  await launchApp(phone);
  await pressControl('Clients', 'tab');
  await pressButtons('New client');
  await typeText('Name', 'Hilltop Gym');
  await pressButtons('Save', 'More actions', 'Delete', 'Delete');
  expect(screen.getByText('No clients yet')).toBeVisible();
});
