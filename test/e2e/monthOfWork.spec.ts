import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { expect } from '@playwright/test';

import { type PreviewApp, previewTest } from '@/test/browser/previewApp';
import { decodePdfQr } from '@/test/browser/rasterizePdf';
import { readPdf } from '@/test/browser/readPdf';

/** Restarts the app on a day of March 2027. */
async function startDay({ page }: PreviewApp, day: number) {
  await page.clock.setSystemTime(new Date(2027, 2, day, 9));
  await page.goto('/');
}

previewTest.describe('an electrician in Brazil', () => {
  previewTest.use({ locale: 'pt-BR' });

  previewTest('takes a job from approval to Pix payment, and moves to a new phone', async ({ app, page }) => {
    await startDay(app, 1);
    await app.fillFields({ 'Nome do negócio': 'Luz Viva Elétrica', 'CPF/CNPJ': '12abc34501de35' });
    await app.pressButtons('Continuar');
    await app.openTab('Ajustes');
    await app.pressButtons('Dados para pagamento');
    await app.fillFields({ Cidade: 'São Paulo', 'Chave Pix': '390.533.447-05' });
    await app.pressButtons('Salvar');
    await app.openTab('Documentos');
    await app.pressButtons('Novo orçamento');
    await app.fillFields({ Cliente: 'Clínica Ipê' });
    await app.pressButtons('Adicionar item');
    await app.fillFields({ Descrição: 'Troca do quadro', 'Preço unit.': 'R$ 2.400' });
    await app.pressButtons('Pronto', 'Opções para salvar', 'Salvar e visualizar', 'Aprovação do cliente');
    await app.drawSignature('Área de assinatura');
    await app.pressButtons('Confirmar', 'Gerar recibo');
    await app.fillFields({ 'Valor recebido': '499,50' });
    await app.pressButtons('Emitir recibo');
    await app.getControl(/ORC-0001.*Aprovado/).waitFor();

    await startDay(app, 10);
    await app.pressButtons(/Orçamento ORC-0001/, 'Gerar fatura');
    await app.getControl('Mostrar QR Code').waitFor();
    const invoice = await app.pressAndDownload('Enviar');
    const payload = await decodePdfQr(page, invoice.bytes);
    expect(getPixPayloadInfo(payload)).toMatchObject({ key: '39053344705', amount: 1_900.5 });
    expect((await readPdf(invoice.bytes)).text).toContain(payload);
    await app.pressButtons('Marcar como enviado', 'Voltar');

    await startDay(app, 30);
    await app.pressButtons(/FAT-0001.*Vencida/, 'Marcar como paga', 'Emitir recibo', 'Voltar');
    await app.openTab('Ajustes');
    await app.pressButtons('Backup');
    const backup = await app.pressAndDownload('Criar backup');
    await app.pressButtons('Sim, está salvo', 'Voltar', 'Apagar todos os dados', 'Apagar tudo');
    await app.getControl('Pular').waitFor();
    await app.pressButtons('Restaurar um backup');
    await app.pressAndUpload('Escolher arquivo', [{ name: 'DOC-0001.bin', buffer: backup.bytes }]);
    await app.pressButtons('Restaurar este backup');
    await app.openTab('Resumo');
    await expect(app.getControl(/^Recebido em março, R\$\s2\.400,00, 2 recibos/)).toBeVisible();
    await expect(app.getControl(/^Em aberto, R\$\s0,00/)).toBeVisible();
  });
});

previewTest.describe('a freelancer who charges VAT', () => {
  previewTest.use({ locale: 'en-IE' });

  previewTest('invoices with a SEPA code, and reports the month to the accountant', async ({ app, page }) => {
    await startDay(app, 2);
    await app.fillFields({ 'Business name': 'Harbour Studio' });
    await app.pressButtons('Continue');
    await app.openTab('Settings');
    await app.pressButtons('Tax rates', 'Add tax rate');
    await app.fillFields({ 'Tax name': 'VAT', 'Rate (%)': '20' });
    await app.pressButtons('Save', 'Back', 'Payment instructions');
    await app.fillFields({ IBAN: 'ie29 aibk 9311 5212 3456 78' });
    await app.pressButtons('Save');
    await app.openTab('Documents');
    await app.pressButtons('New invoice');
    await app.fillFields({ Client: 'Corner Bakery' });
    await app.addItem('Website design', '100', '10');
    await app.pressButtons('Save and share', 'Mark as sent', 'Back');

    await startDay(app, 15);
    await app.pressButtons(/INV-0001/, 'Mark paid');
    await app.fillFields({ 'Amount received': '500' });
    await app.getField('Payment method').selectOption('transfer');
    await app.pressButtons('Issue receipt', /Invoice INV-0001/, 'Reissue', 'Reissue');
    await app.getControl(/INV-0001.*Replaced/).waitFor();
    const invoice = await app.pressAndDownload('Share');
    expect(await decodePdfQr(page, invoice.bytes)).toContain('IE29AIBK93115212345678\nEUR700\n\n\nINV-0002');

    await startDay(app, 31);
    await app.openTab('Summary');
    await app.pressButtons('Share report');
    const report = await readPdf((await app.pressAndDownload('PDF report')).bytes);
    expect(report.text).toMatch(
      /Invoiced 1 €1,200\.00.*Tax on invoices 1 €200\.00.*Bank transfer 1 €500\.00/s,
    );
    await app.pressButtons('Share report');
    expect((await app.pressAndDownload('Spreadsheet (CSV)')).bytes.toString()).toContain(
      'EUR,1000.00,200.00,1200.00,700.00',
    );
  });
});
