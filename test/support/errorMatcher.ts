import type { ErrorCode } from '@/domain/errors';

/** For `toThrow`. */
export function matchErrorCode(code: ErrorCode) {
  return expect.objectContaining({ code });
}
