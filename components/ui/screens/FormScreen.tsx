import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { useMessages } from '@/context/locale';
import { navigateBack } from '@/hooks/navigation';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { commonMessages } from '@/i18n/messages/common';
import { showSuccess } from '@/store/toastStore';

import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { StackHeader } from './StackHeader';

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => void;
  /** Replaces going back after a save. */
  navigateAfterSave?: () => void;
}

/** A screen with a form, a pinned Save button and a guard on unsaved changes. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  navigateAfterSave = navigateBack,
  children,
}: FormScreenProps<Input, Output>): ReactElement {
  const messages = useMessages(commonMessages);
  const leaveScreen = useLeaveGuard(form.formState.isDirty);
  const saveForm = useFormSubmit(form, (values) => {
    onSave(values);
    showSuccess(messages.saved);
    leaveScreen(navigateAfterSave);
  });

  return (
    <Screen>
      <StackHeader title={title} />
      <FormProvider {...form}>
        <ScreenBody footer={<Button label={messages.save} onPress={saveForm} />}>{children}</ScreenBody>
      </FormProvider>
    </Screen>
  );
}
