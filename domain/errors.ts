const ERROR_CODES = [
  // Typed numbers
  'numberRequired',
  'numberInvalid',
  'numberAmbiguous',
  'tooManyDecimals',
  // Limits
  'nameTooLong',
  'descriptionTooLong',
  'notesTooLong',
  'prefixTooLong',
  'tooManyItems',
  'tooManyPhotos',
  'quantityTooLarge',
  'amountTooLarge',
  'percentTooLarge',
  'seqOutOfRange',
  'termDaysOutOfRange',
  'imageTooLarge',
  // Fields
  'nameRequired',
  'businessNameRequired',
  'clientRequired',
  'descriptionRequired',
  'itemRequired',
  'quantityNotPositive',
  'totalNotPositive',
  'discountAboveSubtotal',
  'dateInvalid',
  'dateBeforeIssueDate',
  'endDateBeforeStartDate',
  'paidDateTooLate',
  'clientAmbiguous',
  'emailInvalid',
  'taxIdInvalid',
  'pixKeyInvalid',
  'pixCityRequired',
  'ibanInvalid',
  'bicInvalid',
  // Stored records
  'numberAlreadyUsed',
  'paymentAboveBalance',
  'totalBelowAmountPaid',
  'clientSharedByGroup',
  'clientHasDocuments',
  'priceListEntryExists',
  'actionUnavailable',
  'recordNotFound',
  // I/O
  'saveFailed',
  'pdfFailed',
  'shareFailed',
  'shareUnavailable',
  'imageFailed',
  'contactFailed',
  'linkFailed',
  'copyFailed',
  // Backups
  'backupFailed',
  'backupTooLarge',
  'backupUnrecognized',
  'backupTruncated',
  'backupMalformed',
  'backupFromNewerVersion',
  'restoreFailed',
  'cancelled',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Schemas use an ErrorCode as the message of each rule that a user can break. */
export function isErrorCode(text: string | undefined): text is ErrorCode {
  return ERROR_CODES.some((code) => code === text);
}

/** Gives `code` to any unexpected error of `task`; an AppError keeps its own. */
export async function runWithErrorCode<Result>(
  code: ErrorCode,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError(code, `${code}: ${String(error)}`, { cause: error });
  }
}

/** An error without a code is reported as a failed save, which the user can retry. */
export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'saveFailed';
}

/** False for a broken rule, which needs no entry in the log. */
export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof AppError) || error.cause !== undefined;
}
