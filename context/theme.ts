import type { Palette } from '@/theme/colors';

import { createRequiredContext } from './createRequiredContext';

export const [PaletteContext, usePalette] = createRequiredContext<Palette>('PaletteContext');
