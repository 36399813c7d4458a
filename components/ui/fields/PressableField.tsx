import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ErrorCode } from '@/domain/errors';

import { FieldBox } from './FieldBox';
import { FieldErrorSlot } from './FieldRow';

interface PressableFieldProps {
  label: string;
  valueText: string;
  errorCode?: ErrorCode;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. */
export function PressableField({
  label,
  valueText,
  errorCode,
  trailing,
  onPress,
}: PressableFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={() => onPress()}
        className="active:opacity-70"
      >
        <FieldBox label={label} hasError={errorCode !== undefined} trailing={trailing}>
          <Text>{valueText}</Text>
        </FieldBox>
      </Pressable>
      <FieldErrorSlot label={label} errorCode={errorCode} />
    </View>
  );
}
