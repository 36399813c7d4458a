/** One family per weight: Android falls back to the system font when a loaded font is given a weight. */
export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_SIZES = {
  tabTitle: { fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  largeAmount: { fontSize: 28, lineHeight: 35, letterSpacing: -0.3 },
  title: { fontSize: 20, lineHeight: 26 },
  header: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 12, lineHeight: 16 },
};
export type TextSize = keyof typeof TEXT_SIZES;

export const MAX_FONT_SCALE = 2;
