import { enterItem, getTapCount, launchApp, pressButtons, typeText } from '@/test/support/appDriver';
import { addSentDocument } from '@/test/support/documentBuilders';
import { createTestPhone } from '@/test/support/testPhone';

it('shares a first quote from a fresh installation in 10 taps', async () => {
  const phone = await createTestPhone({ businessName: '' });
  await launchApp(phone);
  await typeText('Business name', 'Brightline Electric');
  await pressButtons('Continue', 'New quote');
  await typeText('Client', 'Corner Bakery');
  await enterItem('Install ceiling fan', '150');
  await pressButtons('Save and share');

  expect(phone.output.sharedFiles).toHaveLength(1);
  expect(getTapCount()).toBeLessThanOrEqual(10);
});

it('shares a quote with a new item for a repeat client in 7 taps', async () => {
  const phone = await createTestPhone();
  addSentDocument(phone.services);
  await launchApp(phone);
  await pressButtons('New', 'New quote', 'Corner Bakery');
  await enterItem('Replace circuit breaker', '80.50');
  await pressButtons('Save and share');

  expect(phone.output.sharedFiles).toHaveLength(1);
  expect(getTapCount()).toBeLessThanOrEqual(7);
});
