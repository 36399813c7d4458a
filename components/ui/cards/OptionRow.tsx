import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { ListRow } from './ListRow';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function OptionRow({ role, title, subtitle, isChecked, onPress }: OptionRowProps): ReactElement {
  const mark = (
    <Icon
      name={MARKS[role][isChecked ? 'checked' : 'unchecked']}
      size={24}
      color={isChecked ? 'link' : 'textMuted'}
    />
  );
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="active:bg-surfaceMuted"
    >
      <ListRow title={title} subtitle={subtitle} trailing={mark} />
    </Pressable>
  );
}
