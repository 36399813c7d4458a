import { deleteDocument } from '@/operations/documents/deleteDocument';
import { ensureDocumentPdf } from '@/operations/documents/documentPdf';
import { updateProfile } from '@/operations/profile';
import type { Services } from '@/operations/services';
import { addDraft, addImage } from '@/test/support/documentBuilders';
import { createTestPhone, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
let services: Services;

beforeEach(async () => {
  phone = await createTestPhone();
  services = phone.services;
});

describe('deleteDocument', () => {
  it('removes the PDF and the signature', async () => {
    const quoteId = addDraft(services, { newSignaturePath: addImage(services) });
    await ensureDocumentPdf(services, quoteId);
    deleteDocument(services, quoteId);
    expect(phone.listFilePaths()).toEqual([]);
  });

  it('keeps the saved signature that the document used', () => {
    const signaturePath = addImage(services);
    updateProfile(services, { signaturePath });
    deleteDocument(services, addDraft(services, { newSignaturePath: signaturePath }));
    expect(phone.listFilePaths()).toEqual([signaturePath]);
  });
});
