import { DOCUMENT_ACCENTS, PALETTES, PAPER_COLORS, type ColorName } from '@/theme/colors';

function getLuminance(color: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The WCAG 2 contrast ratio. */
function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', ['text', 'textMuted', 'link', 'danger']],
  ['surface', ['text', 'textMuted', 'link', 'danger', 'success', 'warning']],
  ['surfaceMuted', ['text', 'textMuted', 'danger']],
  ['primary', ['onPrimary']],
  ['banner', ['onBanner']],
  ['successFill', ['success']],
  ['infoFill', ['info']],
  ['warningFill', ['warning']],
  ['dangerFill', ['danger']],
  ['neutralFill', ['neutral']],
];
const COLOR_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
  textColors.map((text) => [text, background] as const),
);

describe.each(Object.entries(PALETTES))('the %s theme', (_name, palette) => {
  it.each(COLOR_PAIRS)('has 4.5:1 contrast for %s on %s', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

describe('a printed page', () => {
  it.each([...DOCUMENT_ACCENTS, { name: 'muted text', color: PAPER_COLORS.textMuted }])(
    'has 4.5:1 luminance contrast for $name',
    ({ color }) => {
      expect(getContrast(color, PAPER_COLORS.paper)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
