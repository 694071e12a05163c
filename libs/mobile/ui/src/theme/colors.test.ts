import { COLORS_BY_SCHEME } from './colors';

const TEXT_AND_BACKGROUND_ROLES = [
  ['text', 'background'],
  ['text', 'surfaceRaised'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceMuted'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['error', 'background'],
  ['error', 'errorContainer'],
  ['warning', 'warningContainer'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function getLuminance(colorHex) {
  const [red, green, blue] = colorHex.match(/\w\w/g).map((channelHex) => {
    const channel = parseInt(channelHex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex, secondHex) {
  const ratio = (getLuminance(firstHex) + 0.05) / (getLuminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('the %s scheme', (_scheme, colors) => {
  it.each(TEXT_AND_BACKGROUND_ROLES)(
    'has 4.5:1 contrast for %s on %s',
    (textRole, backgroundRole) => {
      expect(getContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );
});
