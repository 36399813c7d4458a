import type { ErrorCode } from '../errors';
import { isValidBic, isValidIban, normalizeBankCode } from '../payments/bankTransfer';
import { normalizePixKey } from '../payments/pix';
import { normalizeSearchText } from '../searchText';
import { paymentInstructionsSchema, type PaymentInstructions } from '../settings';

/** Validates typed payment instructions, and normalizes the key and the bank codes. */
export const paymentInstructionsFormSchema = paymentInstructionsSchema.transform(
  (values, context): PaymentInstructions => {
    const addIssue = (field: keyof PaymentInstructions, message: ErrorCode): void =>
      context.addIssue({ code: 'custom', path: [field], message });

    const pixKey = values.pixKey === '' ? '' : normalizePixKey(values.pixKey, values.pixKeyType);
    if (pixKey === null) addIssue('pixKey', 'pixKeyInvalid');
    // A Pix code holds only ASCII, and is invalid with an empty city.
    if (pixKey !== '' && !/[a-z]/.test(normalizeSearchText(values.pixCity))) {
      addIssue('pixCity', 'pixCityRequired');
    }
    if ((values.iban !== '' || values.bic !== '') && !isValidIban(values.iban)) {
      addIssue('iban', 'ibanInvalid');
    }
    if (values.bic !== '' && !isValidBic(values.bic)) addIssue('bic', 'bicInvalid');

    return {
      ...values,
      pixKey: pixKey ?? '',
      iban: normalizeBankCode(values.iban),
      bic: normalizeBankCode(values.bic),
    };
  },
);
