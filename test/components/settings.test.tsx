import { screen } from 'expo-router/testing-library';

import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import {
  enterItem,
  getControl,
  getPreviewHtml,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '@/test/support/appDriver';
import { addDraft, addImage, addSentDocument } from '@/test/support/documentBuilders';
import { exportBackupText } from '@/test/support/storedData';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});
afterEach(() => expect(phone.output.errors).toEqual([]));

async function openSettingsTab() {
  await launchApp(phone);
  await pressControl('Settings', 'tab');
}

it('changes the language at once', async () => {
  await openSettingsTab();
  await pressButtons('Language');
  await pressControl('Español', 'radio');
  expect(getControl('Resumen', 'tab')).toBeVisible();
});

it('applies the first tax rate to new items', async () => {
  await launchApp(phone, '/settings/tax');
  await pressButtons('Add tax rate');
  await typeText('Tax name', 'Sales tax');
  await typeText('Rate (%)', '8.875');
  await pressButtons('Save', 'Back', 'New invoice');
  await enterItem('Cable', '100');
  expect(screen.getByLabelText('Sales tax 8.875%, $8.88')).toBeVisible();
});

it('applies the validity days to a new quote', async () => {
  await launchApp(phone, '/settings/terms');
  await typeText('Days that a quote is valid', '30');
  await pressButtons('Save', 'New quote');
  expect(getControl('Valid until, Feb 7, 2027')).toBeVisible();
});

it('rejects a used number beside the field', async () => {
  addDraft(services);
  await launchApp(phone, '/settings/numbering');
  await typeText('Quote, Next number', '1');
  await pressButtons('Save');
  expect(screen.getByRole('alert', { name: /already used/ })).toBeVisible();
});

it('rejects an invalid IBAN beside the field', async () => {
  await launchApp(phone, '/settings/payment');
  await typeText('IBAN', 'ES00 1234');
  await pressButtons('Save');
  expect(screen.getByRole('alert', { name: /IBAN is not valid/ })).toBeVisible();
});

it('previews the chosen accent color', async () => {
  await launchApp(phone, '/settings/style');
  await pressControl('Teal', 'radio');
  expect(getPreviewHtml()).toContain('--accent: #0B6E6E');
});

it('removes an entry from the price list', async () => {
  addDraft(services);
  await launchApp(phone, '/settings/price-list');
  await pressButtons('Install ceiling fan', 'Remove');
  expect(screen.getByText('No saved items yet')).toBeVisible();
});

it('returns to onboarding after Delete all data', async () => {
  addDraft(services);
  await openSettingsTab();
  await pressButtons('Delete all data', 'Delete everything', 'Skip');
  expect(screen.getByText('No documents yet')).toBeVisible();
});

describe('backup', () => {
  it('shows its date in Settings once the user confirms that it is saved', async () => {
    await openSettingsTab();
    await pressButtons('Backup, Never', 'Create backup', 'Yes, it is saved', 'Back');
    expect(getControl('Backup, Today')).toBeVisible();
  });

  it('is shared as one JSON file', async () => {
    await launchApp(phone, '/settings/backup');
    await pressButtons('Create backup');
    expect(phone.output.sharedFiles).toEqual([
      { path: 'exports/inkslip-backup-2027-01-08.json', mimeType: 'application/json' },
    ]);
  });

  it('is not asked for after 29 days', async () => {
    addDraft(services);
    phone.setDate('2027-02-06');
    await launchApp(phone);
    expect(screen.queryByText('Back up now')).toBeNull();
  });

  it('is asked for after 30 days', async () => {
    addDraft(services);
    phone.setDate('2027-02-07');
    await launchApp(phone);
    expect(getControl('Back up now')).toBeVisible();
  });

  it('is not asked for once the reminder is dismissed', async () => {
    addDraft(services);
    phone.setDate('2027-02-07');
    await launchApp(phone);
    await pressButtons('Not now');
    expect(screen.queryByText('Back up now')).toBeNull();
  });

  it('is restored from onboarding with its logo and signature', async () => {
    updateProfile(services, { logoPath: addImage(services) });
    addSentDocument(services, { type: 'receipt', newSignaturePath: addImage(services) });
    const freshPhone = await createTestPhone({ businessName: '' });
    freshPhone.pickedFileText = await exportBackupText(services);
    await launchApp(freshPhone);
    await pressButtons('Restore a backup', 'Choose backup file', 'Restore this backup', /REC-0001/, 'Share');
    expect(freshPhone.services.files.readText(freshPhone.output.sharedFiles[0]!.path)).toMatch(
      /class="logo" src="data:.*class="signature-image" src="data:/s,
    );
  });

  it('names the record that is wrong', async () => {
    addDraft(services);
    phone.pickedFileText = (await exportBackupText(services)).replace('"totalCents":50000', '"totalCents":1');
    await launchApp(phone, '/restore');
    await pressButtons('Choose backup file');
    expect(screen.getByText('Documents · QUO-0001: its totals do not add up.')).toBeVisible();
  });
});
