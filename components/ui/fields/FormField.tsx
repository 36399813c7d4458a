import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { isErrorCode } from '@/domain/errors';
import type { NumberRule } from '@/domain/forms/numberInput';

import { NumberField } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText'> {
  /** The path of a text value in the enclosing FormProvider. */
  name: string;
  /** Makes it a number field. */
  rule?: NumberRule;
}

export function FormField({ name, rule, ...props }: FormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name });
  const errorCode = isErrorCode(error?.message) ? error.message : undefined;
  const fieldProps = { ...props, ref, value, onChangeText: onChange, onBlur, errorCode };
  return rule ? <NumberField {...fieldProps} rule={rule} /> : <TextField {...fieldProps} />;
}
