import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** Small secondary text. */
export function Caption(props: TextProps): ReactElement {
  return <Text size="caption" color="textMuted" {...props} />;
}
