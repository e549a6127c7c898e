import { darkColors, lightColors } from '../colors';
import { listRatingShades } from '../ratingShades';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'accent', 'emotion', 'info', 'success', 'danger'];

function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** Returns the WCAG luminance of `layers` drawn over each other, bottom first. */
function computeLuminance(layers) {
  const channels = layers
    .map(parseColor)
    .reduce((below, [red, green, blue, alpha]) =>
      [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha)),
    );
  const [red, green, blue] = channels
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  const card = [colors.background, colors.card];
  const surfaces = [
    [colors.backgroundTop],
    [colors.background],
    [colors.sheet],
    card,
    [...card, colors.track],
    [colors.sheet, colors.track],
  ];

  it.each(TONES)('has readable %s text on every surface and on its tint', (tone) => {
    const contrasts = [...surfaces, [...card, colors[tone].tint]].map((surface) =>
      computeContrast(colors[tone].text, surface),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has readable secondary text on every surface and tint', () => {
    const tints = TONES.map((tone) => [...card, colors[tone].tint]);
    const contrasts = [...surfaces, ...tints].map((surface) =>
      computeContrast(colors.secondaryText, surface),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['accent', 'emotion', 'info', 'success'])(
    'has a readable number on each %s shade',
    (tone) => {
      const contrasts = listRatingShades(colors, tone).map(({ color, backgroundColor }) =>
        computeContrast(color, [...card, backgroundColor]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(TONES)('has a readable label on the %s fill', (tone) => {
    expect(computeContrast(colors[tone].onFill, [colors[tone].fill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
