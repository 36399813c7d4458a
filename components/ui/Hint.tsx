import type { ReactElement } from 'react';

import { Text } from './Text';

/** Explains the controls next to it. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text size="label" color="textMuted" className="px-1">
      {text}
    </Text>
  );
}
