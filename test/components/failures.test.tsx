import { screen } from 'expo-router/testing-library';

import type { Services } from '@/operations/services';
import {
  drawStroke,
  getControl,
  getPreviewHtml,
  launchApp,
  pressButtons,
  pressControl,
  typeText,
} from '@/test/support/appDriver';
import { PNG_BASE64 } from '@/test/support/constants';
import { addDraft } from '@/test/support/documentBuilders';
import { extractText } from '@/test/support/documentReaders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe.each([
  ['database write', /^commit/, 'Could not save, try again', 'Save and share'],
  ['print', /printPdf/, 'Could not create PDF, try again', 'Share'],
  ['share', /shareFile/, 'Could not share, try again', 'Share'],
])('a failed %s during Save and share', (_name, failingCall, message, retryButton) => {
  beforeEach(async () => {
    await launchApp(phone, '/editor?type=receipt');
    await typeText('Client', 'Maple Dental');
    await typeText('Amount received', '80');
    phone.faults.failCallsMatching(failingCall);
    await pressButtons('Save and share');
  });

  it(`says "${message}"`, () => {
    expect(screen.getByRole('alert', { name: message })).toBeVisible();
  });

  it('can be retried with the same input and number', async () => {
    phone.faults.clearFaults();
    await pressButtons(retryButton);
    expect(extractText(services.files.readText(phone.output.sharedFiles[0]!.path))).toMatch(
      /REC-0001.*Maple Dental.*\$80\.00/,
    );
  });
});

it('keeps the PDF when sharing is unavailable', async () => {
  jest.spyOn(services.shareSheet, 'isAvailable').mockResolvedValue(false);
  await launchApp(phone, `/document/${addDraft(services)}`);
  await pressButtons('Share');
  expect(screen.getByRole('alert', { name: /Sharing is not available/ })).toBeVisible();
  expect(phone.listFilePaths('pdf')).toContainEqual(expect.stringMatching(/\.pdf$/));
});

it('keeps the strokes when the signature file cannot be written', async () => {
  await launchApp(phone, `/document/${addDraft(services)}`);
  await pressButtons('Sign');
  await drawStroke();
  phone.faults.failCallsMatching(/writeBase64/);
  await pressButtons('Accept');
  phone.faults.clearFaults();
  await pressButtons('Accept');
  expect(getPreviewHtml()).toContain(PNG_BASE64);
});

it('keeps the profile form when the image picker fails', async () => {
  await launchApp(phone, '/settings/profile');
  await typeText('Phone', '555-0199');
  phone.faults.failCallsMatching(/pickImages/);
  await pressButtons('Add logo');
  expect(screen.getByRole('alert', { name: /Could not open the image/ })).toBeVisible();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-0199');
});

it('restores the form and the logo when Android ends the app behind the image picker', async () => {
  jest.spyOn(services.imageLibrary, 'pickImages').mockReturnValue(new Promise(() => undefined));
  await launchApp(phone, '/settings/profile');
  await typeText('Phone', '555-0199');
  await pressButtons('Add logo');
  screen.unmount();

  jest
    .spyOn(services.imageLibrary, 'takePendingImages')
    .mockResolvedValueOnce([{ uri: 'logo.png', sizeBytes: 1 }]);
  await launchApp(phone, '/settings/profile');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-0199');
  expect(getControl('Change logo')).toBeVisible();
});

describe('a database that does not open', () => {
  beforeEach(async () => {
    addDraft(services);
    phone.faults.failCallsMatching(/__drizzle_migrations/);
    await launchApp(phone);
  });

  it('can be shared', async () => {
    await pressButtons('Share database file');
    expect(phone.output.sharedFiles).toMatchObject([{ path: 'inkslip.db' }]);
  });

  it('has all its data after Retry', async () => {
    phone.faults.clearFaults();
    await pressButtons('Retry');
    expect(getControl(/QUO-0001/)).toBeVisible();
  });
});

it('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp(phone);
  phone.faults.failCallsMatching(/summaryDate/);
  await pressControl('Summary', 'tab');
  await pressButtons('Reopen Inkslip');
  expect(screen.getByText('No documents yet')).toBeVisible();
});
