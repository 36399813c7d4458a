import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '@/theme/colors';

import type { Option } from './options';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" className="flex-row flex-wrap rounded-button bg-surfaceMuted px-1">
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-14 grow py-1 active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] px-1 ${isChecked ? 'bg-surface' : ''}`}
              style={isChecked && { boxShadow: SHADOWS.card }}
            >
              <Text size="label" weight="semibold" color={isChecked ? 'text' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
