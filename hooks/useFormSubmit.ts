import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAction } from './useAction';

/** Returns a button handler that validates `form`, and focuses its first error or calls `onValid`. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onValid: (values: Output) => void,
): () => void {
  return useAction(async () => {
    await form.handleSubmit(onValid)();
  }).run;
}
