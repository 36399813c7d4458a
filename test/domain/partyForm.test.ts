import { clientFormSchema } from '@/domain/forms/partyForm';
import { createEmptyParty, type Party } from '@/domain/parties/party';
import { hasValidCheckDigits, needsCheckDigitHint } from '@/domain/parties/taxId';

function findErrorCode(change: Partial<Party>, country = 'BR') {
  return clientFormSchema.safeParse({
    ...createEmptyParty(country),
    name: 'Clínica Ipê',
    notes: '',
    ...change,
  }).error?.issues[0]?.message;
}

describe('clientFormSchema', () => {
  it.each([
    [{ name: '  ' }, 'nameRequired'],
    [{ name: 'x'.repeat(201) }, 'nameTooLong'],
    [{ email: 'hello@brightline' }, 'emailInvalid'],
    [{ taxId: '123.456' }, 'taxIdInvalid'],
  ])('rejects %j with %s', (change, errorCode) => {
    expect(findErrorCode(change)).toBe(errorCode);
  });

  it('accepts an email with spaces around it', () => {
    expect(findErrorCode({ email: ' hello@example.com ' })).toBeUndefined();
  });

  it('accepts a CPF with wrong check digits', () => {
    expect(findErrorCode({ taxId: '111.222.444-05' })).toBeUndefined();
  });

  it('accepts a foreign tax ID', () => {
    expect(findErrorCode({ taxId: 'GB 123 4567 89' }, 'GB')).toBeUndefined();
  });
});

describe('needsCheckDigitHint', () => {
  it.each([
    ['111.222.444-05', true],
    ['390.533.447-05', false],
    ['12.abc.345/01de-35', false],
    ['12.ABC.345/01DE-00', true],
    ['111', false],
  ])('for %s is %s', (taxId, expected) => {
    expect(needsCheckDigitHint(taxId, 'BR')).toBe(expected);
  });
});

describe('hasValidCheckDigits', () => {
  it.each(['CPF 390.533.447-05', 'cnpj: 11.222.333/0001-81'])('ignores the label in "%s"', (taxId) => {
    expect(hasValidCheckDigits(taxId)).toBe(true);
  });
});
