import { screen } from 'expo-router/testing-library';

import { getNextNumber } from '@/operations/numbering';
import {
  advanceTimers,
  enterItem,
  getControl,
  launchApp,
  pressButtons,
  typeText,
} from '@/test/support/appDriver';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp(phone, '/editor?type=quote');
  await typeText('Client', 'Maple Dental');
  await enterItem('Cable', '12');
});

describe('closing the editor', () => {
  it('keeps the work after Keep editing', async () => {
    await pressButtons('Close', 'Keep editing');
    expect(getControl('Cable')).toBeVisible();
  });

  it('leaves nothing to recover after Discard', async () => {
    await pressButtons('Close', 'Discard');
    expect(screen.getByText('No documents yet')).toBeVisible();
    expect(phone.services.repository.listEditorDrafts()).toEqual([]);
  });

  it('leaves nothing to recover after a save', async () => {
    await typeText('Client', 'Hilltop Gym');
    await pressButtons('Save and share');
    expect(phone.services.repository.listEditorDrafts()).toEqual([]);
  });
});

describe('after the app is ended', () => {
  beforeEach(async () => {
    screen.unmount();
    await launchApp(phone);
  });

  it('offers the work', () => {
    expect(screen.getByText('Unsaved work was recovered: Quote · Maple Dental')).toBeVisible();
  });

  it('reopens the work', async () => {
    await pressButtons('Continue');
    expect(screen.getByLabelText('Total, $12.00')).toBeVisible();
  });

  it('has consumed no number', () => {
    expect(getNextNumber(phone.services, 'quote')).toBe('QUO-0001');
  });
});

it('reopens an item that was being typed when the app ended', async () => {
  await pressButtons('Add item');
  await typeText('Description', 'Dimmer');
  await advanceTimers();
  screen.unmount();
  await launchApp(phone);
  await pressButtons('Continue');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dimmer');
});
