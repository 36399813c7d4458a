const light = {
  background: '#F3EDE2',
  surface: '#FFFCF6',
  surfaceMuted: '#EADDC7',
  border: '#E6DAC5',
  text: '#3A2514',
  textMuted: '#6F5742',
  primary: '#8B5E3C',
  onPrimary: '#FFFCF6',
  link: '#8B5E3C',
  accent: '#E9C46A',
  banner: '#8B5E3C',
  onBanner: '#FFFCF6',
  success: '#17663A',
  successFill: '#DCF1E2',
  info: '#0B57A9',
  infoFill: '#DEEBF9',
  warning: '#7A5200',
  warningFill: '#FAECC4',
  danger: '#B3261E',
  dangerFill: '#FBE3DF',
  neutral: '#5F5143',
  neutralFill: '#ECE5D8',
  backdrop: '#1E1208',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: '#0D3B66',
  surface: '#174A7A',
  surfaceMuted: '#0A2F53',
  border: '#2A5C8C',
  text: '#F3EDE2',
  textMuted: '#B9CCE0',
  primary: '#43B3E5',
  onPrimary: '#06223D',
  link: '#6CC6EE',
  accent: '#E9C46A',
  banner: '#0A2F53',
  onBanner: '#F3EDE2',
  success: '#9FE8BC',
  successFill: '#12513F',
  info: '#A9DEF7',
  infoFill: '#08274A',
  warning: '#F4D88E',
  warningFill: '#4F4420',
  danger: '#FFC4BC',
  dangerFill: '#62293A',
  neutral: '#D3DFEC',
  neutralFill: '#375A7F',
  backdrop: '#020C17',
};

export const PALETTES = { light, dark };

/** Printed pages and the signature pad look the same in both themes. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  text: '#231A12',
  textMuted: '#675E55',
  rule: '#E6E1D9',
  ink: '#0F2A56',
};

/** Each has 4.5:1 contrast with white paper, which also holds in grayscale. */
export const DOCUMENT_ACCENTS = [
  { name: 'brown', color: '#8B5E3C' },
  { name: 'navy', color: '#0D3B66' },
  { name: 'blue', color: '#1D5FBF' },
  { name: 'teal', color: '#0B6E6E' },
  { name: 'green', color: '#2A6B35' },
  { name: 'orange', color: '#AD4508' },
  { name: 'red', color: '#A82330' },
  { name: 'pink', color: '#A3246B' },
  { name: 'purple', color: '#63389B' },
  { name: 'black', color: '#262626' },
] as const;

export const SHADOWS = {
  card: '0px 1px 3px rgba(30, 18, 8, 0.08)',
  floating: '0px 4px 16px rgba(30, 18, 8, 0.2)',
  footer: '0px -4px 16px rgba(30, 18, 8, 0.1)',
};
