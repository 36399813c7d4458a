import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { MenuOption } from '@/store/dialogStore';
import { openDoubleTapWindow } from '@/store/doubleTapStore';

import { Card } from './Card';
import { ListRow } from './ListRow';

export function MenuCard({ options }: { options: MenuOption[] }): ReactElement {
  return (
    <Card>
      {options.map(({ label, hint, icon, tone, onPress }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={hint}
          isTitleBold={hint !== undefined}
          titleColor={tone === 'danger' ? 'danger' : 'text'}
          leading={<IconTile icon={icon} tone={tone ?? 'neutral'} size={hint ? 42 : 34} />}
          onPress={() => {
            openDoubleTapWindow();
            onPress();
          }}
        />
      ))}
    </Card>
  );
}
