import { PALETTES, TONES } from '../tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const tones = Object.values(TONES);
const seriesColors = Object.keys(PALETTES.light).filter((name) => name.startsWith('series'));

const TEXT_PAIRS = [
  ...listPairs(
    ['text', ...tones.map(({ foreground }) => foreground), ...seriesColors],
    ['canvas', 'card', 'field'],
  ),
  ...listPairs(['text', 'secondary'], [...tones.map(({ surface }) => surface), 'band', 'border']),
  ...tones.map(({ foreground, surface }) => [foreground, surface]),
  ...listPairs(['onFill'], ['accent', 'critical', 'text']),
  ...listPairs(['text', 'headerSecondary'], ['headerWash', 'canvas']),
  ['warning', 'band'],
];

describe.each(Object.entries(PALETTES))('%s theme', (_colorScheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
