import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/cards/ListRow';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/theme/icons';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  value?: string;
  isDestructive?: boolean;
  /** The screen that the row opens, or what it does instead. */
  action: Href | (() => void);
}

export function SettingsRow({
  icon,
  isDestructive = false,
  action,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const tone = isDestructive ? 'danger' : undefined;
  return (
    <ListRow
      {...rowProps}
      titleColor={tone}
      leading={<IconTile icon={icon} tone={tone} size={32} />}
      onPress={typeof action === 'function' ? action : () => router.navigate(action)}
    />
  );
}
