import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Caption } from '@/components/ui/Caption';
import { useMessages } from '@/context/locale';
import { CanFocusContext } from '@/context/sheetPresentation';
import { usePalette } from '@/context/theme';
import type { ErrorCode } from '@/domain/errors';
import { findLengthError, type TextLimit } from '@/domain/fieldSchemas';
import { removeInvisibleCharacters } from '@/domain/forms/invisibleCharacters';
import { commonMessages } from '@/i18n/messages/common';

import { FieldBox } from './FieldBox';
import { FieldErrorSlot } from './FieldRow';
import { getInputAppearance } from './inputAppearance';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput | null>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  errorCode?: ErrorCode;
  hint?: string;
  /** The length limit, which is reported at once. Text beyond it is kept, so a paste loses nothing. */
  limit?: TextLimit;
  trailing?: ReactNode;
}

export function TextField({
  ref,
  label,
  errorCode,
  hint,
  limit = 'name',
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const messages = useMessages(commonMessages);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  const canFocus = useContext(CanFocusContext);
  // Only the first value counts, as with the native prop.
  const [hasAutoFocus] = useState(inputProps.autoFocus === true);
  const shouldFocus = hasAutoFocus && canFocus;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  const shownErrorCode = findLengthError(inputProps.value, limit) ?? errorCode;
  const movesFocusOnReturn = !inputProps.multiline && inputProps.returnKeyType === undefined;

  return (
    <View className="gap-1.5">
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldBox
          label={label}
          isFocused={isFocused}
          hasError={shownErrorCode !== undefined}
          trailing={trailing}
        >
          <TextInput
            ref={inputRef}
            aria-label={label}
            {...getInputAppearance(palette)}
            {...(movesFocusOnReturn && NEXT_FIELD_PROPS)}
            {...inputProps}
            autoFocus={shouldFocus}
            // iOS number pads have no return key, and label its substitute in English.
            inputAccessoryViewButtonLabel={movesFocusOnReturn ? messages.next : messages.done}
            onChangeText={(text) => inputProps.onChangeText(removeInvisibleCharacters(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
        </FieldBox>
      </Pressable>
      <FieldErrorSlot label={label} errorCode={shownErrorCode} />
      {hint && !shownErrorCode ? <Caption className="px-1">{hint}</Caption> : null}
    </View>
  );
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
