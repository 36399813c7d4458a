import { useCallback } from 'react';

import { useServices } from '@/context/services';
import { getErrorCode, isUnexpectedError } from '@/domain/errors';
import { showError } from '@/store/toastStore';

/** Returns the one function that turns a failure into the message that the user sees. */
export function useErrorReporter(): (error: unknown) => void {
  const { logError } = useServices();
  return useCallback(
    (error) => {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'cancelled') showError(errorCode);
      if (isUnexpectedError(error)) logError(error);
    },
    [logError],
  );
}
