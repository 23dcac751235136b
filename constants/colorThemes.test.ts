import { COLOR_THEMES } from './colorThemes';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(color) {
  if (color.startsWith('#')) {
    return [...color.match(/\w\w/g).map((channel) => parseInt(channel, 16)), 1];
  }
  return color.match(/[\d.]+/g).map(Number);
}

/** Composites `layers`, bottom first, into one opaque RGB colour. */
function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduce((below, above) =>
      [0, 1, 2].map((index) => above[index] * above[3] + below[index] * (1 - above[3])),
    );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(textColor, backgroundLayers) {
  const luminances = [parseColor(textColor), compositeLayers(backgroundLayers)].map(
    calculateLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('calculateContrastRatio returns 21 for black on white', () => {
  expect(calculateContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

describe.each(Object.values(COLOR_THEMES))('$name theme', (theme) => {
  const { colors } = theme;
  const cardLayers = [colors.backgroundEnd, colors.surface];
  const backgrounds = {
    background: [colors.background],
    backgroundEnd: [colors.backgroundEnd],
    surfaceRaised: [colors.surfaceRaised],
    card: cardLayers,
    'highlighted row': [...cardLayers, colors.primaryTint],
  };

  describe.each(Object.entries(backgrounds))('on %s', (_name, layers) => {
    test.each(Object.entries(theme.tones))('tone %s has a contrast of 4.5', (_tone, color) => {
      expect(calculateContrastRatio(color, layers)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  test.each([
    ...Object.values(theme.statuses),
    ...theme.difficulties,
    ...Object.values(theme.plates),
    ...Object.values(theme.badges),
    { text: colors.onPrimary, background: colors.primary },
    { text: colors.onError, background: colors.error },
    { text: colors.onSurfaceVariant, background: colors.track },
  ])('$text on $background has a contrast of 4.5', ({ text, background }) => {
    expect(calculateContrastRatio(text, [...cardLayers, background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
