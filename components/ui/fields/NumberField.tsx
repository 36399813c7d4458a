import { useState, type ReactElement } from 'react';

import { formatNumberInput, parseNumberInput, type NumberRule } from '@/domain/forms/numberInput';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  rule: NumberRule;
}

/** Keeps the text as typed while focused. On blur it shows the parsed value, or why there is none. */
export function NumberField({ rule, errorCode, onBlur, ...props }: NumberFieldProps): ReactElement {
  const { value, onChangeText } = props;
  const [textAtBlur, setTextAtBlur] = useState(value);
  const result = parseNumberInput(value, rule);
  // Text that is still being typed may be an unfinished number, so only a limit is reported at once.
  const showsParseError = value !== '' && (value === textAtBlur || result.errorCode === rule.maxErrorCode);

  return (
    <TextField
      keyboardType={rule.fractionDigits > 0 ? 'decimal-pad' : 'number-pad'}
      selectTextOnFocus
      {...props}
      errorCode={(showsParseError ? result.errorCode : undefined) ?? errorCode}
      onBlur={(event) => {
        setTextAtBlur(value);
        const formattedText = result.value === undefined ? value : formatNumberInput(result.value, rule);
        if (formattedText !== value) onChangeText(formattedText);
        onBlur?.(event);
      }}
    />
  );
}
