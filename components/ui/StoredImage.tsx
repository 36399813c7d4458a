import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useServices } from '@/context/services';
import { PAPER_COLORS } from '@/theme/colors';

interface StoredImageProps {
  path: string;
  width: number;
  height: number;
  resizeMode?: 'contain' | 'cover';
}

/** Shows a logo, signature or photo on white, as it prints. */
export function StoredImage({ path, width, height, resizeMode = 'contain' }: StoredImageProps): ReactElement {
  const { files } = useServices();
  return (
    <Image
      aria-hidden
      source={{ uri: files.getUri(path) }}
      resizeMode={resizeMode}
      style={{ width, height, borderRadius: 10, backgroundColor: PAPER_COLORS.paper }}
    />
  );
}
