import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useMessages } from '@/context/locale';
import { useAction } from '@/hooks/useAction';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { commonMessages } from '@/i18n/messages/common';
import { showSuccess } from '@/store/toastStore';

interface SheetFormProps<Input extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => void;
  /** Undefined for a record that is not stored yet. */
  onRemove: (() => void) | undefined;
  onDone: () => void;
}

/** The content of a sheet that adds, edits or removes one record. */
export function SheetForm<Input extends FieldValues, Output>({
  form,
  onSave,
  onRemove,
  onDone,
  children,
}: SheetFormProps<Input, Output>): ReactElement {
  const messages = useMessages(commonMessages);
  const saveRecord = useFormSubmit(form, (values) => {
    onSave(values);
    showSuccess(messages.saved);
    onDone();
  });
  const removeRecord = useAction(() => {
    onRemove?.();
    showSuccess(messages.removed);
    onDone();
  });

  return (
    <FormProvider {...form}>
      {children}
      <ButtonRow>
        {onRemove && <Button variant="danger" label={messages.remove} onPress={removeRecord.run} />}
        <Button isWide label={messages.save} onPress={saveRecord} />
      </ButtonRow>
    </FormProvider>
  );
}
