import { darkTheme, lightTheme } from '../../../src/config/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  'text',
  'muted',
  'primary',
  'attacking',
  'passing',
  'dribbling',
  'defending',
  'rating',
  'bronze',
  'warning',
  'error',
] as const;

// Relative luminance as WCAG 2 defines it.
function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, { colors }) => {
  test.each(TEXT_COLORS)('%s is legible on every background', (colorName) => {
    for (const background of [colors.page, colors.card, colors.fill]) {
      expect(getContrastRatio(colors[colorName], background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    }
  });

  test.each(['primary', 'error'] as const)('a button label is legible on %s', (colorName) => {
    expect(getContrastRatio(colors.onPrimary, colors[colorName])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
