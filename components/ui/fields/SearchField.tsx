import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/context/locale';
import { usePalette } from '@/context/theme';
import { commonMessages } from '@/i18n/messages/common';

import { getInputAppearance } from './inputAppearance';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const messages = useMessages(commonMessages);
  const { style, ...appearance } = getInputAppearance(usePalette());
  return (
    <View className="mx-4 mb-3 flex-row items-center gap-2 rounded-field border border-border bg-surface pl-3">
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        style={[style, { flex: 1, minWidth: 0, minHeight: 48 }]}
        {...appearance}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={messages.clearSearch}
          icon="close-circle"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
