import type { Config } from 'tailwindcss';

import { PALETTES } from './theme/colors';
import { MAX_COLUMN_WIDTH } from './theme/layout';

// ThemeScope sets these variables for the current theme.
const colors = Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`]));

export default {
  content: { relative: true, files: ['./{app,components,platform}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { field: '12px', button: '14px', card: '16px', sheet: '20px' },
      maxWidth: { column: `${MAX_COLUMN_WIDTH}px` },
    },
  },
} satisfies Config;
