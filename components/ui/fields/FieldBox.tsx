import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Caption';

interface FieldBoxProps extends PropsWithChildren {
  label: string;
  isFocused?: boolean;
  hasError?: boolean;
  trailing?: ReactNode;
}

/** The outline and label that all fields share. The control inside or around it carries the accessible name. */
export function FieldBox({
  label,
  isFocused = false,
  hasError = false,
  trailing,
  children,
}: FieldBoxProps): ReactElement {
  const emphasisClassName = hasError ? 'border-2 border-danger' : 'border-2 border-primary';
  return (
    <View
      className={`min-h-[58px] flex-row items-center rounded-field bg-surface ${hasError || isFocused ? emphasisClassName : 'border border-border p-px'}`}
    >
      <View className={`flex-1 py-[7px] pl-3 ${trailing ? '' : 'pr-3'}`}>
        <Caption aria-hidden>{label}</Caption>
        {children}
      </View>
      {trailing}
    </View>
  );
}
