import fc from 'fast-check';

import { formatDecimal, parseDecimal } from '@/domain/money/decimal';

describe('parseDecimal', () => {
  it.each([
    ['85,00', 2, ',', 8_500],
    ['1.234,56', 2, ',', 123_456],
    ['1,234.56', 2, ',', 123_456],
    ['1.500', 2, ',', 150_000],
    ['85.5', 2, ',', 8_550],
    ['0.333', 3, ',', 333],
    ['2,5', 3, '.', 2_500],
    ['2.5', 3, ',', 2_500],
    ['R$ 1 200,5', 2, ',', 120_050],
    ['12 €', 2, ',', 1_200],
    ['USD 7', 2, '.', 700],
    ["1'250.00", 2, '.', 125_000],
    ['1,23,456', 2, '.', 12_345_600],
    ['4.115', 3, '.', 4_115],
  ] as const)(
    'reads "%s" with %i digits and separator "%s" as %i',
    (text, fractionDigits, decimalSeparator, expected) => {
      expect(parseDecimal(text, { fractionDigits, decimalSeparator })).toEqual({ value: expected });
    },
  );

  it.each([
    ['1.125', 'numberAmbiguous'],
    ['1,2345', 'tooManyDecimals'],
    ['5k', 'numberInvalid'],
    ["12'50", 'numberInvalid'],
    ['50¢', 'numberInvalid'],
    ['100\n200', 'numberInvalid'],
    ['1.50.000', 'numberInvalid'],
    ['-5', 'numberInvalid'],
    ['1.2.3', 'numberInvalid'],
    ['12.34,5', 'numberInvalid'],
    [' ', 'numberRequired'],
  ])('rejects the pt-BR quantity "%s" with %s', (text, errorCode) => {
    expect(parseDecimal(text, { fractionDigits: 3, decimalSeparator: ',' })).toEqual({ errorCode });
  });

  it('reads back what formatDecimal writes', () => {
    const formats = fc.record({ fractionDigits: fc.nat(4), decimalSeparator: fc.constantFrom('.', ',') });
    const property = fc.property(fc.nat(), formats, (value, format) => {
      expect(parseDecimal(formatDecimal(value, format, 0), format)).toEqual({ value });
    });
    fc.assert(property, { seed: 2 });
  });
});
