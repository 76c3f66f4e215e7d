import { describe, expect, it } from 'vitest';
import { COLORS_BY_SCHEME } from '../colors.ts';

const SURFACES = ['canvas', 'inset', 'raised'];
const TONES = ['accent', 'positive', 'caution', 'danger'];
const WASHES = TONES.map(tone => `${tone}Wash`);

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background])
  );
}

const TEXT_PAIRS = [
  ...listPairs(['ink', 'muted'], [...SURFACES, ...WASHES]),
  ...TONES.flatMap(tone => listPairs([tone], [...SURFACES, `${tone}Wash`])),
  ...listPairs(['accent'], WASHES.slice(1)),
  ...listPairs(['onFill'], ['accentFill', 'dangerFill']),
  ...listPairs(['onFill', 'heroMuted'], ['heroStart', 'heroEnd']),
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelow(minimumRatio, pairs, colors) {
  return pairs.filter(pair => {
    const luminances = pair.map(name => computeLuminance(colors[name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < minimumRatio;
  });
}

describe.each(Object.entries(COLORS_BY_SCHEME))(
  'the %s scheme',
  (_scheme, colors) => {
    it('gives text a contrast of at least 4.5', () => {
      expect(listPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
    });

    it('gives outlines and stars a contrast of at least 3', () => {
      expect(
        listPairsBelow(3, listPairs(['outline', 'star'], SURFACES), colors)
      ).toEqual([]);
    });
  }
);
