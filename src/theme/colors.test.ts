import { type ColorName, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

type ColorPair = [foreground: ColorName, background: ColorName];

/** The WCAG 2 level AA ratios. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): ColorPair => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['textPrimary', 'textSecondary', 'accent', 'danger'],
    ['background', 'surface', 'surfaceMuted', 'softStart', 'softEnd'],
  ),
  ...listPairs(['onBrand'], ['brandStart', 'brandEnd']),
  ...listPairs(['onToast'], ['toast', 'alert']),
  ...listPairs(['onMedia'], ['media']),
  ...Object.values(TONES).map(({ foreground, background }): ColorPair => [foreground, background]),
];

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('has readable %s text on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has visible input borders', () => {
    expect(calculateContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
