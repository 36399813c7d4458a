import { paymentInstructionsFormSchema } from '@/domain/forms/paymentInstructionsForm';
import { buildEpcPayload } from '@/domain/payments/bankTransfer';
import { buildPixPayload } from '@/domain/payments/pix';
import { DEFAULT_SETTINGS, type PaymentInstructions } from '@/domain/settings';

const parseInstructions = (change: Partial<PaymentInstructions>) =>
  paymentInstructionsFormSchema.safeParse({
    ...DEFAULT_SETTINGS.paymentInstructions,
    pixCity: 'São Paulo',
    ...change,
  });

describe('paymentInstructionsFormSchema', () => {
  it.each([
    ['cpf', '390.533.447-05', '39053344705'],
    ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35'],
    ['phone', '(61) 91234-5678', '+5561912345678'],
    ['phone', '55 61 912345678', '+5561912345678'],
    ['phone', '51998259765', '+5551998259765'],
    ['email', ' Contato@Example.com', 'contato@example.com'],
  ] as const)('stores the %s key "%s" as %s', (pixKeyType, pixKey, expected) => {
    expect(parseInstructions({ pixKeyType, pixKey }).data?.pixKey).toBe(expected);
  });

  it('stores a pasted IBAN without its label and spaces', () => {
    expect(parseInstructions({ iban: 'IBAN: es91 2100 0418 4502 0005 1332' }).data?.iban).toBe(
      'ES9121000418450200051332',
    );
  });

  it.each([
    [{ pixKeyType: 'phone' as const, pixKey: '98765-4321' }, 'pixKeyInvalid'],
    [{ pixKey: '111.222.444-05' }, 'pixKeyInvalid'],
    [{ pixKey: 'contato@example.com' }, 'pixKeyInvalid'],
    [{ pixKey: '390.533.447-05', pixCity: '' }, 'pixCityRequired'],
    [{ iban: 'ES9121000418450200051333' }, 'ibanInvalid'],
    [{ iban: 'ES9121000418450200051332', bic: 'X' }, 'bicInvalid'],
  ])('rejects %j with %s', (change, errorCode) => {
    expect(parseInstructions(change).error?.issues.map((issue) => issue.message)).toEqual([errorCode]);
  });
});

describe('buildPixPayload', () => {
  it('removes the hyphen of a document number from txid', () => {
    expect(
      buildPixPayload({
        key: '39053344705',
        merchantName: 'Luz Viva',
        merchantCity: 'Campinas',
        txid: 'FAT-0018',
      }),
    ).toContain('0507FAT0018');
  });
});

describe('buildEpcPayload', () => {
  it('keeps a name with a line break on one line', () => {
    expect(
      buildEpcPayload({ name: 'Estudio\nFaro', iban: 'ES9121000418450200051332', amountCents: 1_230 }),
    ).toBe('BCD\n002\n1\nSCT\n\nEstudio Faro\nES9121000418450200051332\nEUR12.3');
  });
});
