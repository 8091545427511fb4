import { AVATAR_COLORS, COLORS } from '../colors';

// The ratio and both formulas are from WCAG 2.2, success criterion 1.4.3.
const MIN_CONTRAST_RATIO = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(textColor, backgroundColor) {
  const luminances = [textColor, backgroundColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastColors(textColor, backgroundColors) {
  return backgroundColors.filter(
    (color) => calculateContrast(textColor, color) < MIN_CONTRAST_RATIO,
  );
}

test('calculateContrast matches a published ratio', () => {
  expect(calculateContrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS))('%s mode', (_scheme, colors) => {
  const { foreground, tint } = colors;
  const surfaces = [colors.page, colors.card, colors.pressed];

  it.each(['default', 'secondary'])('%s text has 4.5:1 on every surface and tint', (name) => {
    expect(findLowContrastColors(foreground[name], [...surfaces, ...Object.values(tint)])).toEqual(
      [],
    );
  });

  it.each(Object.keys(tint))('%s text has 4.5:1 on every surface and its own tint', (tone) => {
    expect(findLowContrastColors(foreground[tone], [...surfaces, tint[tone]])).toEqual([]);
  });

  it('onFill text has 4.5:1 on buttons and avatars', () => {
    const fills = [colors.primary, colors.primaryPressed, colors.danger, colors.dangerPressed];
    expect(findLowContrastColors(foreground.onFill, [...fills, ...AVATAR_COLORS])).toEqual([]);
  });
});
