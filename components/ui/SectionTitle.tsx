import type { ReactElement } from 'react';

import { Caption } from './Caption';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Caption role="heading" weight="semibold" className="-mb-1 px-1 pt-1">
      {title}
    </Caption>
  );
}
