import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/options';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { useSheet } from '@/hooks/useSheet';
import { commonMessages } from '@/i18n/messages/common';

import { FieldBox } from './FieldBox';
import { PressableField } from './PressableField';

interface SelectFieldProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// TalkBack skips a view whose opacity is 0.
const OVERLAY_STYLE = { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 } as const;

/** On iOS the picker is a wheel, shown in a sheet. Elsewhere it lies over the field and opens its own list. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const palette = usePalette();
  const messages = useMessages(commonMessages);
  const sheet = useSheet();
  const valueText = options.find((option) => option.value === value)?.label ?? '';
  const chevron = (
    <View className="pr-2">
      <Icon name="chevron-down" size={16} color="textMuted" />
    </View>
  );
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (newValue: Value) => onChange(newValue),
    children: options.map((option) => (
      <Picker.Item key={option.value} label={option.label} value={option.value} />
    )),
  };

  if (Platform.OS === 'ios') {
    return (
      <>
        <PressableField label={label} valueText={valueText} trailing={chevron} onPress={sheet.open} />
        <Sheet sheet={sheet} title={label} footer={<Button label={messages.done} onPress={sheet.close} />}>
          <Picker {...pickerProps} itemStyle={{ color: palette.text }} />
        </Sheet>
      </>
    );
  }
  return (
    <View>
      <FieldBox label={label} trailing={chevron}>
        <Text aria-hidden>{valueText}</Text>
      </FieldBox>
      <Picker {...pickerProps} prompt={label} style={OVERLAY_STYLE} />
    </View>
  );
}
