import { openRepository } from '@/db/openRepository';
import { getDocument } from '@/operations/documents/readDocument';
import type { Services } from '@/operations/services';
import { addDraft } from '@/test/support/documentBuilders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('openRepository', () => {
  it('keeps the data of an existing database', async () => {
    const quoteId = addDraft(services);
    expect((await openRepository(phone.connection)).hasDocument(quoteId)).toBe(true);
  });

  it('enforces foreign keys', () => {
    const { clientId } = getDocument(services, addDraft(services));
    expect(() =>
      services.repository.runTransaction(() => services.repository.deleteClient(clientId!)),
    ).toThrow('FOREIGN KEY');
  });

  it('reports a full disk, not the rollback that follows it', () => {
    phone.connection.executeSql('pragma max_page_count = 1');
    expect(() => addDraft(services, { notes: 'x'.repeat(10_000) })).toThrow('disk is full');
  });
});
