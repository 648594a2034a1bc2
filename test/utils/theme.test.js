import { THEMES } from '../../src/styles/theme';

const MIN_CONTRAST_RATIO = 4.5;
const TONES = ['accent', 'success', 'warning', 'danger', 'neutral'];

const COLOR_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...['primary', 'gradientEnd', 'call', 'destructive', 'sidebar', 'toast'].map((background) => [
    'onPrimary',
    background,
  ]),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.keys(THEMES))('keeps a text contrast of 4.5 in the %s theme', (scheme) => {
  const { colors } = THEMES[scheme];

  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});
